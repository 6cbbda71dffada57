import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildAlarm,
  buildReminder,
  buildTombstone,
  NO_CHANGES,
} from '../../../test/support/records.js';
import { syncChangesSchema, type SyncRecords } from '../../schemas/sync.js';
import { mergeRecords } from './mergeRecords.js';

const PARAMETERS = { seed: 20270112, numRuns: 500 };

/** Single-record changes to few keys, in chronological order. */
const historyArbitrary = fc
  .array(fc.record({ kind: fc.nat(3), key: fc.nat(2), value: fc.boolean() }), {
    maxLength: 30,
    size: 'max',
  })
  .map(edits =>
    edits.map(({ kind, key, value }, index) => {
      const updatedAt = new Date(index).toISOString();
      const variants = [
        { alarms: [buildAlarm(key, { enabled: value, updatedAt })] },
        { deletedAlarms: [buildTombstone(key, updatedAt)] },
        {
          settings: {
            [['dstAlerts', 'cbAlerts', 'use24h'][key]!]: { value, updatedAt },
          },
        },
        {
          reminders: [
            buildReminder(`holiday:XNYS:2027-01-1${key}`, value, updatedAt),
          ],
        },
      ];
      return syncChangesSchema.parse({ ...NO_CHANGES, ...variants[kind] });
    }),
  );

/** Keeps the last record that it sees for each key, whatever its timestamp. */
function indexByKey(recordSets: SyncRecords[]) {
  return Object.fromEntries(
    recordSets.flatMap(({ alarms, deletedAlarms, settings, reminders }) => [
      ...[...alarms, ...deletedAlarms].map(record => [record.id, record]),
      ...Object.entries(settings),
      ...reminders.map(record => [record.key, record]),
    ]),
  );
}

test('keeps the newest version of each record under any reordering and replay', () => {
  const scenarioArbitrary = historyArbitrary.chain(history =>
    fc.record({
      history: fc.constant(history),
      deliveries: fc.shuffledSubarray([...history, ...history], {
        minLength: history.length * 2,
      }),
    }),
  );
  fc.assert(
    fc.property(scenarioArbitrary, ({ history, deliveries }) => {
      const merged = deliveries.reduce(mergeRecords, NO_CHANGES);
      expect(indexByKey([merged])).toEqual(indexByKey(history));
    }),
    PARAMETERS,
  );
});
