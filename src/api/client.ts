import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './errors';
import { validateResponse } from './response';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  /** Fixed for the client's lifetime, so a request cannot be sent as another user. */
  token?: string;
  /** Called once for each request that its caller did not cancel. `error` is null on success. */
  onSettled?(error: ApiError | null): void;
}

/** Reads the whole body within the timeout, because a connection can stall after the headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    validateResponse(response, body);
    return new Response(body || null, { status: response.status });
  } catch (error) {
    // On Android, an abort after the headers resolves with a truncated body instead of rejecting.
    if (controller.signal.aborted) throw new ApiError('timeout');
    throw error instanceof ApiError ? error : new ApiError('offline');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}

/** Creates a client whose methods reject with an ApiError for every result but success. */
export function createApiClient({ baseUrl, token, onSettled }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    async fetch(request) {
      try {
        const response = await fetchWithTimeout(request);
        onSettled?.(null);
        return response;
      } catch (error) {
        if (error instanceof ApiError && !request.signal.aborted) onSettled?.(error);
        throw error;
      }
    },
  });
}

/** Resolves to the response body. The client has already rejected on an error response. */
export async function unwrap<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  return (await result).data as Data;
}
