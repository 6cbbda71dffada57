import { Router } from 'express';
import { parseJsonBody } from '../middleware/bodyParsers.js';
import type { AccountService } from '../services/auth/accountService.js';
import {
  buildSyncState,
  type SyncService,
} from '../services/sync/syncService.js';
import { parseSyncChanges } from './parseSyncChanges.js';
import { getBearerToken } from './requestIdentity.js';

export function createSyncRouter(
  accountService: AccountService,
  syncService: SyncService,
): Router {
  const router = Router();

  router.get('/sync', async (request, response) => {
    const { accountId, records } = await accountService.authenticateWithRecords(
      getBearerToken(request),
    );
    response.json(buildSyncState(accountId, records));
  });

  router.put('/sync', ...parseJsonBody, async (request, response) => {
    const accountId = await accountService.authenticate(
      getBearerToken(request),
    );
    response.json(
      await syncService.applyChanges(accountId, parseSyncChanges(request.body)),
    );
  });

  return router;
}
