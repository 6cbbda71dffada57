import compression from 'compression';
import { Router } from 'express';
import { parseRequest } from '../core/validation.js';
import type { BundleRepository } from '../repositories/types.js';
import { bundleQuerySchema } from '../schemas/bundle.js';

export function createBundleRouter(bundles: BundleRepository): Router {
  return Router().get('/bundle', compression(), async (request, response) => {
    const { since = 0 } = parseRequest(bundleQuerySchema, request.query);
    const json = await bundles.findJsonNewerThan(since);
    if (json === undefined) {
      response.sendStatus(204);
    } else {
      response.type('json').send(json);
    }
  });
}
