import { ApiError } from '../../core/ApiError.js';
import type { AccountRepository } from '../../repositories/types.js';
import type { SyncRecords, SyncState } from '../../schemas/sync.js';
import { assertMergeable } from './assertMergeable.js';
import { assertWithinLimits } from './assertWithinLimits.js';
import { mergeRecords } from './mergeRecords.js';

export interface SyncService {
  applyChanges(accountId: string, changes: SyncRecords): Promise<SyncState>;
}

export function buildSyncState(
  accountId: string,
  records: SyncRecords,
): SyncState {
  return { ...records, serverTime: new Date().toISOString(), accountId };
}

export function createSyncService(accounts: AccountRepository): SyncService {
  return {
    async applyChanges(accountId, changes): Promise<SyncState> {
      assertMergeable(changes, new Date());
      const records = await accounts.updateRecords(accountId, stored => {
        const merged = mergeRecords(stored, changes);
        assertWithinLimits(stored, merged);
        return merged;
      });
      if (!records) {
        throw new ApiError('unauthorized', 'The account was deleted.');
      }
      return buildSyncState(accountId, records);
    },
  };
}
