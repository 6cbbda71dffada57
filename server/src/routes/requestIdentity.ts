import type { Request } from 'express';
import { ApiError } from '../core/ApiError.js';

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'The Authorization header must hold a bearer token.',
    );
  }
  return token;
}

/** Clients that have already disconnected have no address, and share one limit. */
export function getClientIp(request: Request): string {
  return request.ip ?? 'disconnected';
}
