import { ApiError } from '../../core/ApiError.js';
import { SECOND_MS } from '../../core/time.js';
import { findDuplicateIndexes } from '../../core/validation.js';
import type { SyncRecords } from '../../schemas/sync.js';
import { listAlarmRecords } from './mergeRecords.js';

const MAX_CLOCK_SKEW_SECONDS = 60;

interface RecordVersion {
  id: string;
  updatedAt: string;
}

/** Alarm ids, field names and reminder keys have disjoint formats. */
function listVersions(changes: SyncRecords): RecordVersion[] {
  return [
    ...listAlarmRecords(changes),
    ...Object.entries(changes.settings).map(([id, { updatedAt }]) => ({
      id,
      updatedAt,
    })),
    ...changes.reminders.map(({ key, updatedAt }) => ({ id: key, updatedAt })),
  ];
}

function assertUniqueIds(versions: RecordVersion[]): void {
  const ids = versions.map(version => version.id);
  const duplicateIndexes = new Set(findDuplicateIndexes(ids));
  if (duplicateIndexes.size > 0) {
    const duplicateIds = ids.filter((_id, index) =>
      duplicateIndexes.has(index),
    );
    throw new ApiError(
      'duplicate_id',
      'An alarm id or reminder key occurs more than once.',
      {
        refusedIds: [...new Set(duplicateIds)],
      },
    );
  }
}

/** A timestamp from a fast clock would override every later edit. */
function assertNotInFuture(versions: RecordVersion[], now: Date): void {
  const latestAllowed = new Date(
    now.getTime() + MAX_CLOCK_SKEW_SECONDS * SECOND_MS,
  ).toISOString();
  const refusedIds = versions
    .filter(version => version.updatedAt > latestAllowed)
    .map(version => version.id);
  if (refusedIds.length > 0) {
    throw new ApiError(
      'future_timestamp',
      `updatedAt is more than ${MAX_CLOCK_SKEW_SECONDS} seconds after serverTime.`,
      {
        refusedIds,
        serverTime: now.toISOString(),
      },
    );
  }
}

export function assertMergeable(changes: SyncRecords, now: Date): void {
  const versions = listVersions(changes);
  assertUniqueIds(versions);
  assertNotInFuture(versions, now);
}
