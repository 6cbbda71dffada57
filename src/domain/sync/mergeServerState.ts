import type { SyncChanges } from '../../api/types';
import { indexRecords, type SyncRecord } from './records';
import { rebuildUserData, type UserData } from './userData';

function serializeValue({ value }: SyncRecord): string {
  return JSON.stringify(value, Object.keys(value).sort());
}

/**
 * Last writer wins, and the server on a tie. `serverState` is the whole
 * account, so the queue is whatever it lacks: that also fills a new account,
 * or one that was restored from an older backup.
 */
export function mergeServerState(
  data: UserData,
  serverState: SyncChanges,
): UserData {
  const records = indexRecords(data);
  const serverRecords = indexRecords(serverState);
  const queue: UserData['queue'] = {};

  for (const [id, record] of records) {
    const queued = data.queue[id];
    const serverRecord = serverRecords.get(id);
    if (queued?.isStamped === false) {
      // Edited during the request. The next sync stamps and compares it.
      queue[id] = queued;
    } else if (
      !serverRecord ||
      record.value.updatedAt > serverRecord.value.updatedAt
    ) {
      queue[id] = queued ?? { isStamped: true };
    } else if (serializeValue(record) !== serializeValue(serverRecord)) {
      records.set(id, serverRecord);
    }
  }
  for (const [id, serverRecord] of serverRecords) {
    if (!records.has(id)) {
      records.set(id, serverRecord);
    }
  }
  return rebuildUserData(data, records, queue);
}
