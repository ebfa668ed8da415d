import type { ErrorCode } from '@benchmark/contracts';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_display_name: 400,
  unauthorized: 401,
  not_found: 404,
  run_id_conflict: 409,
  run_not_verified: 409,
  run_deleted: 410,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An expected failure. The response holds its `code` and `message`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly headers: Record<string, string | number>;

  constructor(code: ErrorCode, message: string, headers: ApiError['headers'] = {}) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.headers = headers;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Authorization must hold the bearer token of an existing identity', {
    'www-authenticate': 'Bearer',
  });
}
