import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
