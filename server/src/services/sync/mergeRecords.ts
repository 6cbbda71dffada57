import type {
  AlarmTombstone,
  SyncedAlarm,
  SyncedSettings,
  SyncRecords,
} from '../../schemas/sync.js';

interface Timestamped {
  updatedAt: string;
}

/** On a tie the stored record wins, so a replayed request changes nothing. */
function isNewer(
  change: Timestamped,
  stored: Timestamped | undefined,
): boolean {
  return stored === undefined || change.updatedAt > stored.updatedAt;
}

function mergeByKey<Item extends Timestamped>(
  stored: Item[],
  changes: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map(stored.map(item => [getKey(item), item]));
  for (const change of changes) {
    if (isNewer(change, itemsByKey.get(getKey(change)))) {
      itemsByKey.set(getKey(change), change);
    }
  }
  return [...itemsByKey.values()];
}

function mergeSettings(
  stored: SyncedSettings,
  changes: SyncedSettings,
): SyncedSettings {
  const storedByField: Partial<Record<string, Timestamped>> = stored;
  const newerEntries = Object.entries(changes).filter(([field, change]) =>
    isNewer(change, storedByField[field]),
  );
  return { ...stored, ...Object.fromEntries(newerEntries) };
}

function isLiveAlarm(
  record: SyncedAlarm | AlarmTombstone,
): record is SyncedAlarm {
  return 'exchangeId' in record;
}

/** An alarm and its tombstone are two versions of one record. */
export function listAlarmRecords(
  records: SyncRecords,
): (SyncedAlarm | AlarmTombstone)[] {
  return [...records.alarms, ...records.deletedAlarms];
}

/** Last writer wins, per alarm, settings field and reminder. */
export function mergeRecords(
  stored: SyncRecords,
  changes: SyncRecords,
): SyncRecords {
  const alarmRecords = mergeByKey(
    listAlarmRecords(stored),
    listAlarmRecords(changes),
    record => record.id,
  );
  return {
    alarms: alarmRecords.filter(isLiveAlarm),
    deletedAlarms: alarmRecords.filter(record => !isLiveAlarm(record)),
    settings: mergeSettings(stored.settings, changes.settings),
    reminders: mergeByKey(
      stored.reminders,
      changes.reminders,
      reminder => reminder.key,
    ),
  };
}
