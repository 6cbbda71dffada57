import type {
  ResponseConfig,
  ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import {
  apiErrorSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '../src/schemas/error.js';

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(
  description: string,
  schema: z.ZodType,
): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describeHtmlResponse(description: string): ResponseConfig {
  return {
    description,
    content: { 'text/html': { schema: { type: 'string' } } },
  };
}

const RETRY_AFTER_HEADER = {
  'Retry-After': {
    description: 'Seconds until the limit resets.',
    schema: { type: 'integer' },
  },
} as const;

/** Groups `routeCodes`, and the codes that any route can return, by HTTP status. */
export function describeErrors(
  ...routeCodes: ErrorCode[]
): Record<number, ResponseConfig> {
  const codes: ErrorCode[] = [
    ...routeCodes,
    'internal_error',
    'service_unavailable',
  ];
  const responses: Record<number, ResponseConfig> = {};
  for (const code of codes) {
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    const description = codes
      .filter(other => HTTP_STATUS_BY_ERROR_CODE[other] === status)
      .join(', ');
    responses[status] = {
      ...describeJsonResponse(description, apiErrorSchema),
      ...(code === 'rate_limited' && { headers: RETRY_AFTER_HEADER }),
    };
  }
  return responses;
}
