import { errorResponseSchema } from '@benchmark/contracts';
import type { z } from 'zod';
import { ApiError, NetworkError } from './errors';

/** Covers the whole exchange, including the response body. */
const REQUEST_TIMEOUT_MS = 10_000;
const NO_CONTENT_STATUS = 204;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  token?: string;
  body?: object;
}

/** `body` is null for a 204 response. */
async function fetchJson({ method, url, token, body }: HttpRequest): Promise<{ response: Response; body: unknown }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      credentials: 'omit',
      signal: controller.signal,
    });
    return { response, body: response.status === NO_CONTENT_STATUS ? null : await response.json() };
  } catch (cause) {
    throw new NetworkError(`${method} request received no JSON response`, { cause });
  } finally {
    clearTimeout(timeout);
  }
}

/** The server sends `Retry-After` in seconds, never as a date. */
function parseRetryAfterMs(response: Response): number | null {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : null;
}

/** Rejects with an `ApiError` for the server's own error body, and with a `NetworkError` for any other failure. */
export async function sendHttpRequest<Body>(request: HttpRequest, responseSchema: z.ZodType<Body>): Promise<Body> {
  const { response, body } = await fetchJson(request);
  if (response.ok) {
    const result = responseSchema.safeParse(body);
    if (result.success) {
      return result.data;
    }
  } else {
    const result = errorResponseSchema.safeParse(body);
    if (result.success) {
      throw new ApiError(response.status, result.data, parseRetryAfterMs(response));
    }
  }
  throw new NetworkError(`${request.method} request received an unexpected body with status ${response.status}`);
}
