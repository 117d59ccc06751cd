import { ApiError } from './errors';
import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];

const GATEWAY_STATUSES = [502, 503, 504];

function parseJsonObject(body: string): object | null {
  try {
    const value: unknown = JSON.parse(body);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

function isErrorBody(value: object | null): value is ErrorBody {
  return value !== null && 'code' in value && typeof value.code === 'string' && 'message' in value;
}

/**
 * Throws an ApiError unless `response` is a success from this API. A page from a captive portal or
 * a carrier's recharge site counts as `offline` whatever its status.
 */
export function validateResponse(response: Response, body: string): void {
  const { status } = response;
  if (response.redirected) throw new ApiError('offline');
  if (status === 204) return;

  const json = parseJsonObject(body);
  if (response.ok && json) return;
  if (isErrorBody(json)) {
    const { code, fields, retryAfterSeconds } = json;
    throw new ApiError(code, { status, fields, retryAfterSeconds });
  }
  if (GATEWAY_STATUSES.includes(status)) throw new ApiError('service_unavailable', { status });
  throw new ApiError('offline');
}
