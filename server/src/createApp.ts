import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { ApiError } from './core/ApiError.js';
import { createKeyedHash } from './core/hashing.js';
import type { Mailer } from './mail/types.js';
import { createRequestLogger } from './middleware/createRequestLogger.js';
import { handleError } from './middleware/handleError.js';
import type { Repositories } from './repositories/types.js';
import { createAuthRouter } from './routes/authRouter.js';
import { createBundleRouter } from './routes/bundleRouter.js';
import { createDeletionPageRouter } from './routes/deletionPageRouter.js';
import { createHealthRouter } from './routes/healthRouter.js';
import { createSyncRouter } from './routes/syncRouter.js';
import { createAccountService } from './services/auth/accountService.js';
import { createCodeService } from './services/auth/codeService.js';
import { createRateLimitService } from './services/auth/rateLimitService.js';
import { createSyncService } from './services/sync/syncService.js';

export interface AppOptions {
  repositories: Repositories;
  mailer: Mailer;
  logger: Logger;
  hashSecret: string;
  trustedProxies: string[];
}

export function createApp({
  repositories,
  mailer,
  logger,
  hashSecret,
  trustedProxies,
}: AppOptions): Express {
  const hash = createKeyedHash(hashSecret);
  const rateLimits = createRateLimitService(repositories, hash);
  const codeService = createCodeService({
    codes: repositories.codes,
    hash,
    mailer,
    rateLimits,
  });
  const accountService = createAccountService(repositories, codeService);
  const syncService = createSyncService(repositories.accounts);

  const app = express();
  app.set('trust proxy', trustedProxies);
  // No response is cached: each is private, or must reflect a new bundle at once.
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(
    createSyncRouter(accountService, syncService),
    createBundleRouter(repositories.bundles),
    createAuthRouter(accountService, codeService),
    createDeletionPageRouter(accountService, codeService),
    createHealthRouter(repositories),
  );
  app.use(() => {
    throw new ApiError('not_found', 'No route has this method and path.');
  });
  app.use(handleError);
  return app;
}
