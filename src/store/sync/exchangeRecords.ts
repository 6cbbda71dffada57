import { listSendableRecords } from '../../domain/sync/queue';
import { toChanges, type SyncRecord } from '../../domain/sync/records';
import {
  BackendError,
  hasErrorCode,
  REQUEST_TIMEOUT_MS,
} from '../../services/BackendService';
import type { AppThunk, RootState } from '../types';
import { queueStamped, serverStateReceived } from '../userData/userDataSlice';
import { selectIsSignedIn } from './accountSlice';
import type { SyncResult } from './syncSlice';

/** An alarm is under 300 bytes of JSON, and the server takes 256 kB. */
const BATCH_SIZE = 500;

/** Reads the server's clock, stamps the queue by it, and merges the account. */
export function pullRecords(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { backend, clock } }) => {
    const requestedAtMs = clock.getNowMs();
    const serverState = await backend.fetchSyncState(token);
    const deviceMs = clock.getNowMs();
    if (!selectIsSignedIn(getState())) {
      return;
    }
    if (Math.abs(deviceMs - requestedAtMs) > REQUEST_TIMEOUT_MS) {
      // The app was suspended or the clock was set, so `serverTime` is stale.
      return dispatch(pullRecords(token));
    }
    const serverMs = Date.parse(serverState.serverTime);
    dispatch(queueStamped({ serverMs, deviceMs }));
    dispatch(serverStateReceived(serverState));
  };
}

function getNextBatch(state: RootState, skippedIds: Set<string>): SyncRecord[] {
  return listSendableRecords(state.userData)
    .filter(({ id }) => !skippedIds.has(id))
    .slice(0, BATCH_SIZE);
}

function listRefusedRecords(error: unknown, batch: SyncRecord[]): SyncRecord[] {
  const refusedIds = new Set(
    error instanceof BackendError ? error.details.refusedIds : [],
  );
  return batch.filter(({ id }) => refusedIds.has(id));
}

/** Sends the stamped queue. A refused record stays queued and blocks no other. */
export function pushRecords(token: string): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState, { services: { backend } }) => {
    const answeredIds = new Set<string>();
    let result: SyncResult = 'synced';
    let batch = getNextBatch(getState(), answeredIds);

    while (batch.length > 0 && selectIsSignedIn(getState())) {
      let answeredRecords = batch;
      try {
        const serverState = await backend.pushChanges(token, toChanges(batch));
        if (selectIsSignedIn(getState())) {
          dispatch(serverStateReceived(serverState));
        }
      } catch (error) {
        answeredRecords = listRefusedRecords(error, batch);
        if (answeredRecords.length === 0) {
          throw error;
        }
        const isFull = hasErrorCode(
          error,
          'alarm_limit_exceeded',
          'record_limit_exceeded',
        );
        result = isFull ? 'accountFull' : 'refused';
      }
      answeredRecords.forEach(({ id }) => answeredIds.add(id));
      batch = getNextBatch(getState(), answeredIds);
    }
    return result;
  };
}
