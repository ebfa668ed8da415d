import type { ErrorCode, ErrorResponse } from '@benchmark/contracts';

/** The server answered with its own error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;

  constructor(
    readonly status: number,
    body: ErrorResponse,
    /** The `Retry-After` header; null if the response has none. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** The request's outcome is unknown: no connection, a timeout, or a response from a proxy or a captive portal. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Unauthorized, Request Timeout and Too Many Requests. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the server refused the request itself, so that sending it again cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** A failed request is an expected condition, unlike a storage failure or a bug. */
export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
