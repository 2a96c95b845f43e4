import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { convertToApiError, type ApiError } from './errors';
import { getAuthorizationHeaders } from './http-client';

interface HttpRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: unknown;
}

interface ResponseMeta {
  /** Monotonic. Of two responses about one resource, the one requested later is the newer. */
  requestedAtMs: number;
}

/** Reads a fulfilled action's `meta`, whose `baseQueryMeta` RTK Query leaves untyped. */
export function getRequestTime(meta: { baseQueryMeta?: unknown }): number {
  return (meta.baseQueryMeta as ResponseMeta).requestedAtMs;
}

const sendRequest: BaseQueryFn<HttpRequest, unknown, ApiError, object, ResponseMeta> = async (
  { body, ...request },
  { extra, getState, signal },
) => {
  // The store's types depend on this module, so the two parts that it reads are named here.
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const { session } = getState() as { session: { token: string | null } };
  const headers = getAuthorizationHeaders(session.token);
  const meta = { requestedAtMs: performance.now() };
  try {
    const response = await httpClient.request({ ...request, data: body, headers, signal });
    return { data: response.data, meta };
  } catch (error) {
    return { error: convertToApiError(error), meta };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Settings', 'Channels', 'Snapshot'],
  // The default would make a refetch wait for unrelated requests on a dead connection.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
