import { isAxiosError } from 'axios';
import { z } from 'zod';

import { translate } from '@/lang';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** The failure of an HTTP request or a socket command. */
export interface ApiError extends z.infer<typeof errorBodySchema> {
  /** Null without an HTTP response. `code` is then `timeout`, `network` or a socket error's code. */
  status: number | null;
  retryAfterSec?: number;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Returns undefined unless `body` has the server's error shape. */
export function parseErrorBody(body: unknown, status: number | null): ApiError | undefined {
  const { data } = errorBodySchema.safeParse(body);
  return data && { ...data, status };
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  const { response, message } = error;
  if (!response) {
    const code = TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network';
    return { status: null, code, message };
  }
  // A proxy or a captive portal answers with a body of its own.
  const fallback = { status: response.status, code: 'unexpectedResponse', message };
  return {
    ...(parseErrorBody(response.data, response.status) ?? fallback),
    retryAfterSec: Number(response.headers['retry-after']) || undefined,
  };
}

export function isServerFailure(error: ApiError): boolean {
  return error.code === 'unexpectedResponse' || (error.status ?? 0) >= 500;
}

/** The text that tells the user why a request failed. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return translate('connection.errors.unknown');
  }
  if (error.code === 'timeout' || error.code === 'network') {
    return translate(`connection.errors.${error.code}`);
  }
  // Our own 503 names the service that is down, such as mail.
  const hasUserMessage =
    error.status === 503 ? error.code !== 'unexpectedResponse' : !isServerFailure(error);
  return hasUserMessage ? error.message : translate('connection.errors.server');
}
