import { selectIsPro } from '../selectors';
import type { RootState } from '../types';

export type SyncStatus =
  | 'paused'
  | 'syncing'
  | 'synced'
  | 'queued'
  | 'offline'
  | 'failed'
  | 'accountFull'
  | 'refused';

export function selectQueuedCount(state: RootState): number {
  return Object.keys(state.userData.queue).length;
}

/** What Settings reports for a signed-in user. */
export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectIsPro(state)) {
    return 'paused';
  }
  if (state.sync === 'unreachable') {
    return selectQueuedCount(state) > 0 ? 'queued' : 'offline';
  }
  // A launch and a sign-in are both followed by a sync.
  return state.sync === 'idle' ? 'syncing' : state.sync;
}
