import express, { type RequestHandler } from 'express';
import { ApiError } from '../core/ApiError.js';

export const MAX_BODY_BYTES = 256 * 1024;

const requireJsonType: RequestHandler = (request, _response, next) => {
  // `is` returns null for a request without a body, which validation refuses.
  if (request.is('application/json') === false) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be application/json.',
    );
  }
  next();
};

export const parseJsonBody: RequestHandler[] = [
  requireJsonType,
  express.json({ limit: MAX_BODY_BYTES }),
];

export const parseFormBody: RequestHandler = express.urlencoded({
  limit: MAX_BODY_BYTES,
});
