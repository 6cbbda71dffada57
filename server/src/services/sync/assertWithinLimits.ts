import { ApiError } from '../../core/ApiError.js';
import type { ErrorCode } from '../../schemas/error.js';
import {
  MAX_ALARM_IDS,
  MAX_LIVE_ALARMS,
  MAX_REMINDERS,
  type SyncRecords,
} from '../../schemas/sync.js';
import { listAlarmRecords } from './mergeRecords.js';

interface Limit {
  code: ErrorCode;
  description: string;
  maxCount: number;
  listIds(records: SyncRecords): string[];
}

const listAlarmIds = (records: SyncRecords): string[] =>
  listAlarmRecords(records).map(record => record.id);
const listReminderKeys = (records: SyncRecords): string[] =>
  records.reminders.map(reminder => reminder.key);

const LIMITS: Limit[] = [
  {
    code: 'alarm_limit_exceeded',
    description: 'live alarms',
    maxCount: MAX_LIVE_ALARMS,
    listIds: records => records.alarms.map(alarm => alarm.id),
  },
  {
    code: 'record_limit_exceeded',
    description: 'alarm ids, deleted ones included',
    maxCount: MAX_ALARM_IDS,
    listIds: listAlarmIds,
  },
  {
    code: 'record_limit_exceeded',
    description: 'reminders',
    maxCount: MAX_REMINDERS,
    listIds: listReminderKeys,
  },
];

/**
 * Refuses only new ids, and only those that do not fit: an edit, a delete or
 * an undone delete of a stored alarm always succeeds.
 */
export function assertWithinLimits(
  stored: SyncRecords,
  merged: SyncRecords,
): void {
  for (const { code, description, maxCount, listIds } of LIMITS) {
    const mergedIds = listIds(merged);
    const excessCount = mergedIds.length - maxCount;
    if (excessCount <= 0) {
      continue;
    }
    const storedIds = new Set([
      ...listAlarmIds(stored),
      ...listReminderKeys(stored),
    ]);
    const refusedIds = mergedIds
      .filter(id => !storedIds.has(id))
      .slice(-excessCount);
    if (refusedIds.length > 0) {
      throw new ApiError(
        code,
        `An account holds at most ${maxCount} ${description}.`,
        { refusedIds },
      );
    }
  }
}
