import { indexRecords, listRecords, type SyncRecord } from './records';
import { rebuildUserData, type UserData } from './userData';

/** One instant, as read on both clocks. */
export type ClockReading = { serverMs: number; deviceMs: number };

/** Stores and queues `record`, whose `updatedAt` is in device time. */
export function applyEdit(data: UserData, record: SyncRecord): UserData {
  const records = indexRecords(data);
  const queued = data.queue[record.id];
  const baseUpdatedAt =
    queued?.isStamped === false
      ? queued.baseUpdatedAt
      : (records.get(record.id)?.value.updatedAt ?? null);
  return rebuildUserData(data, records.set(record.id, record), {
    ...data.queue,
    [record.id]: { isStamped: false, baseUpdatedAt },
  });
}

/**
 * The edit keeps its age, so a wrong device clock has no effect. If that clock
 * was set since the edit, the bounds keep the stamp out of the future and after
 * the version that the edit replaced.
 */
function toServerStamp(
  editedAt: string,
  baseUpdatedAt: string | null,
  { serverMs, deviceMs }: ClockReading,
): string {
  const ageMs = Math.max(0, deviceMs - Date.parse(editedAt));
  const earliestMs = baseUpdatedAt === null ? 0 : Date.parse(baseUpdatedAt) + 1;
  return new Date(Math.max(serverMs - ageMs, earliestMs)).toISOString();
}

/** Converts the `updatedAt` of every unstamped edit to server time. */
export function stampQueue(data: UserData, reading: ClockReading): UserData {
  const records = indexRecords(data);
  const queue = { ...data.queue };
  for (const [id, record] of records) {
    const queued = queue[id];
    if (queued?.isStamped === false) {
      const updatedAt = toServerStamp(
        record.value.updatedAt,
        queued.baseUpdatedAt,
        reading,
      );
      records.set(id, { ...record, value: { ...record.value, updatedAt } });
      queue[id] = { isStamped: true };
    }
  }
  return rebuildUserData(data, records, queue);
}

export function listSendableRecords(data: UserData): SyncRecord[] {
  return listRecords(data).filter(({ id }) => data.queue[id]?.isStamped);
}
