import type { SyncChanges } from '../../api/types';
import { toChanges, type SyncRecord } from './records';

export type QueuedChange =
  /** The record's `updatedAt` is still in device time, and cannot be sent. */
  | {
      isStamped: false;
      /** The server-time stamp of the version that the edit replaced. */
      baseUpdatedAt: string | null;
    }
  /** The record's `updatedAt` is final, so sending it twice changes nothing. */
  | { isStamped: true };

/** The synced records, and by id those that the server is not known to have. */
export type UserData = SyncChanges & { queue: Record<string, QueuedChange> };

export const EMPTY_USER_DATA: UserData = {
  alarms: [],
  deletedAlarms: [],
  settings: {},
  reminders: [],
  queue: {},
};

function reuseIfEqual<Collection extends object>(
  previous: Collection,
  next: Collection,
): Collection {
  const entries = Object.entries(next);
  const isEqual =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, item]) => previous[key as keyof Collection] === item);
  return isEqual ? previous : next;
}

/** Whatever is unchanged keeps its identity, so that it triggers no replanning. */
export function rebuildUserData(
  previous: UserData,
  records: Map<string, SyncRecord>,
  queue: UserData['queue'],
): UserData {
  const next = toChanges([...records.values()]);
  return reuseIfEqual(previous, {
    alarms: reuseIfEqual(previous.alarms, next.alarms),
    deletedAlarms: reuseIfEqual(previous.deletedAlarms, next.deletedAlarms),
    settings: reuseIfEqual(previous.settings, next.settings),
    reminders: reuseIfEqual(previous.reminders, next.reminders),
    queue: reuseIfEqual(previous.queue, queue),
  });
}

/** Whether there is an alarm, a changed setting or a reminder toggle. */
export function hasUserContent(data: UserData): boolean {
  return [data.alarms, data.settings, data.reminders].some(
    collection => Object.keys(collection).length > 0,
  );
}
