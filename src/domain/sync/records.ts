import type { SyncChanges } from '../../api/types';

/** The unit of merging: an alarm, its tombstone, a settings field or a reminder. */
export type SyncRecord = {
  collection: keyof SyncChanges;
  /** Alarm ids, field names and reminder keys have disjoint formats. */
  id: string;
  value: { updatedAt: string };
};

/** Tombstones come first, so that deletes make room under the account's limit. */
export function listRecords(changes: SyncChanges): SyncRecord[] {
  const entries: [keyof SyncChanges, [string, SyncRecord['value']][]][] = [
    ['deletedAlarms', changes.deletedAlarms.map(value => [value.id, value])],
    ['alarms', changes.alarms.map(value => [value.id, value])],
    ['settings', Object.entries(changes.settings)],
    ['reminders', changes.reminders.map(value => [value.key, value])],
  ];
  return entries.flatMap(([collection, values]) =>
    values.map(([id, value]) => ({ collection, id, value })),
  );
}

export function indexRecords(changes: SyncChanges): Map<string, SyncRecord> {
  return new Map(listRecords(changes).map(record => [record.id, record]));
}

/** The inverse of `listRecords`. */
export function toChanges(records: SyncRecord[]): SyncChanges {
  const filterRecords = (name: keyof SyncChanges): SyncRecord[] =>
    records.filter(({ collection }) => collection === name);
  const listValues = (name: keyof SyncChanges): SyncRecord['value'][] =>
    filterRecords(name).map(({ value }) => value);
  return {
    alarms: listValues('alarms'),
    deletedAlarms: listValues('deletedAlarms'),
    settings: Object.fromEntries(
      filterRecords('settings').map(({ id, value }) => [id, value]),
    ),
    reminders: listValues('reminders'),
  } as SyncChanges;
}
