import type { ErrorCode } from './types';

/** `offline` covers every attempt that ended without an answer from this API. */
export type ErrorKey = ErrorCode | 'offline' | 'timeout' | 'storage' | 'unknown';

interface ErrorDetails {
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A failed request. It holds no URL, body or server message, so it is safe to log and cache. */
export class ApiError extends Error {
  readonly code: ErrorCode | 'offline' | 'timeout';
  /** The HTTP status. Undefined when the API did not answer. */
  readonly status?: number;
  /** The cause of `invalid_request`, by field name. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiError['code'], details: ErrorDetails = {}) {
    super(`API request failed: ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** A failed read or write of device storage. */
export class StorageError extends Error {
  constructor(cause?: unknown) {
    super('Device storage operation failed', { cause });
    this.name = 'StorageError';
  }
}

/** Returns the key under which the `errors` translations describe `error`. */
export function getErrorKey(error: unknown): ErrorKey {
  if (error instanceof ApiError) return error.code;
  if (error instanceof StorageError) return 'storage';
  return 'unknown';
}

/** Whether the request ended without an answer from this API. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === undefined;
}

/** Whether repeating the same action at once can succeed. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return true;
  return error.status === 408 || error.status >= 500;
}

/** Returns the wait that a rate_limited error asks for, or undefined for any other error. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  return error instanceof ApiError ? error.retryAfterSeconds : undefined;
}
