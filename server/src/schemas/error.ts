import { z } from 'zod';
import { timestampSchema } from './common.js';

const errorCodeSchema = z
  .enum([
    'malformed_json',
    'invalid_request',
    'invalid_code',
    'duplicate_id',
    'future_timestamp',
    'unauthorized',
    'not_found',
    'alarm_limit_exceeded',
    'record_limit_exceeded',
    'body_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ])
  .meta({ id: 'ApiErrorCode' });

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().describe('For developers, in English.'),
      serverTime: timestampSchema
        .optional()
        .describe('Present with future_timestamp.'),
      refusedIds: z
        .array(z.string())
        .min(1)
        .optional()
        .describe(
          'The alarm ids, settings field names and reminder keys that caused the refusal.',
        ),
    }),
  })
  .meta({ id: 'ApiError' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorBody = z.infer<typeof apiErrorSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  malformed_json: 400,
  invalid_request: 400,
  invalid_code: 400,
  duplicate_id: 400,
  future_timestamp: 400,
  unauthorized: 401,
  not_found: 404,
  alarm_limit_exceeded: 409,
  record_limit_exceeded: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};
