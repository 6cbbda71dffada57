import type { ErrorRequestHandler, Response } from 'express';
import { ApiError } from '../core/ApiError.js';
import { summarizeError } from '../core/logging.js';
import { getValueAtPath } from '../core/validation.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { MAX_BODY_BYTES } from './bodyParsers.js';

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Only the body parsers throw other errors that have a status.
  switch (getValueAtPath(error, ['status'])) {
    case 400:
      return new ApiError(
        'malformed_json',
        'The body is not a complete JSON object.',
      );
    case 413:
      return new ApiError(
        'body_too_large',
        `The body exceeds ${MAX_BODY_BYTES} bytes.`,
      );
    case 415:
      return new ApiError(
        'unsupported_media_type',
        'The charset or Content-Encoding is not supported.',
      );
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unavailable.', {
        cause: error,
      })
    : new ApiError('internal_error', 'The request failed unexpectedly.', {
        cause: error,
      });
}

/** Sets the status, headers and log fields for `error`; the caller sends the body. */
export function prepareErrorResponse(
  response: Response,
  error: unknown,
): ApiError {
  const apiError = convertError(error);
  response.locals.errorSummary = summarizeError(apiError.cause ?? apiError);
  response.status(apiError.status);
  if (apiError.details.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  if (apiError.code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  return apiError;
}

// Express recognizes an error handler by its four parameters.
export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const apiError = prepareErrorResponse(response, error);
  response.json(apiError.toBody());
};
