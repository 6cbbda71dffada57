import { isAxiosError } from 'axios';
import { BackendError } from '../services/BackendService';
import { getApiSchema } from './getApiSchema';

/** Goes by the body's code: a bare status may be from a proxy or a captive portal. */
export function toBackendError(error: unknown): BackendError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    return new BackendError('unreachable');
  }
  const body = getApiSchema('ApiError').safeParse(response.data);
  if (!body.success) {
    return new BackendError('invalid_response');
  }
  const { code, refusedIds } = body.data.error;
  return new BackendError(code, {
    refusedIds,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}
