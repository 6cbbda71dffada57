import { Router } from 'express';
import { ApiError } from '../core/ApiError.js';
import type { Repositories } from '../repositories/types.js';
import type { Health } from '../schemas/health.js';

export function createHealthRouter(repositories: Repositories): Router {
  return Router().get('/health', async (_request, response) => {
    await repositories.checkHealth().catch((cause: unknown) => {
      throw new ApiError(
        'service_unavailable',
        'The database is unavailable or not migrated.',
        { cause },
      );
    });
    response.json({ status: 'ok' } satisfies Health);
  });
}
