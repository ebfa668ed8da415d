import { z } from 'zod';

const ERROR_CODES = [
  'invalid_request',
  'invalid_display_name',
  'unauthorized',
  'not_found',
  'run_id_conflict',
  'run_not_verified',
  'run_deleted',
  'body_too_large',
  'rate_limited',
  'unavailable',
  'internal_error',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The phone uses this shape to distinguish our errors from those of a proxy or a captive portal. */
export const errorResponseSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
