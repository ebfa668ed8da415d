import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors';
import { ApiError } from './api-error';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

/** For example, "body/events/3/t: Invalid input: expected number, received string". */
function describeValidationError({ validation = [], validationContext = 'body' }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message = 'Invalid input' }) => `${validationContext}${instancePath}: ${message}`)
    .join('; ');
}

function convertError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation !== undefined) {
    return new ApiError('invalid_request', describeValidationError(error));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'The database is unavailable', {
      'retry-after': UNAVAILABLE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError('internal_error', 'The server failed to process the request');
}

/** Sends any error as `{ code, message }`. The log holds the route's pattern, never the URL, headers or address. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, headers, code, message } = convertError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'Request failed');
  }
  reply.status(statusCode).headers(headers).type('application/json').send({ code, message });
}
