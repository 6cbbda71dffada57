import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorSummary } from '../core/logging.js';
import { getValueAtPath } from '../core/validation.js';

declare module 'express-serve-static-core' {
  interface Locals {
    errorSummary?: ErrorSummary;
  }
}

/** Logs the matched route, never the URL, which can hold whatever a client typed. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      logger[response.statusCode >= 500 ? 'error' : 'info']({
        method: request.method,
        route: getValueAtPath(request.route, ['path']),
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
        ...response.locals.errorSummary,
      });
    });
    next();
  };
}
