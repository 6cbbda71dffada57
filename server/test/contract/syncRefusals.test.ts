import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  buildAlarm,
  buildAlarmId,
  buildReminder,
  buildTombstone,
  NOW,
} from '../support/records.js';
import { getRefusal } from '../support/responses.js';

const REMINDER_KEY = 'holiday:XNYS:2027-01-18';
const TOO_FAR_AHEAD = '2027-01-12T15:01:00.001Z';

test.for([
  { exchangeId: 'NYS\0' },
  { event: 'noon' },
  { offsetMin: 121 },
  { offsetMin: 1.5 },
  { offsetMin: '5' },
  { days: [] },
  { days: [0] },
  { sound: 'bell\0' },
  { enabled: null },
  { createdAt: undefined },
  { updatedAt: '2027-02-30T00:00:00.000Z' },
  { updatedAt: '2027-01-12T15:00:00Z' },
  { updatedAt: '2027-01-12T15:00:00.000+01:00' },
])('names the alarm that has %j', async (overrides, { device }) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1), buildAlarm(2, overrides)],
  });
  expect(getRefusal(response)).toEqual({
    status: 400,
    code: 'invalid_request',
    refusedIds: [buildAlarmId(2)],
  });
});

test.for([
  [{ deletedAlarms: [{ id: 'alarm-1', updatedAt: NOW }] }, 'alarm-1'],
  [{ reminders: [buildReminder('holiday\0')] }, 'holiday\0'],
  [{ settings: { theme: { value: 9, updatedAt: NOW } } }, 'theme'],
  [{ settings: { locale: { value: 'en\0', updatedAt: NOW } } }, 'locale'],
  [{ settings: { mode: 'dark' } }, 'mode'],
  [{ settings: { fontSize: { value: 2, updatedAt: NOW } } }, 'fontSize'],
] as const)(
  'names the invalid record in %j',
  async ([changes, expectedId], { device }) => {
    expect(getRefusal(await device.putSync(changes))).toEqual({
      status: 400,
      code: 'invalid_request',
      refusedIds: [expectedId],
    });
  },
);

test.for([
  { alarms: undefined },
  { alarms: {} },
  { alarms: [null] },
  { settings: [] },
  { reminders: [{ key: 7 }] },
])('refuses %j without naming a record', async (changes, { device }) => {
  expect(getRefusal(await device.putSync(changes))).toEqual({
    status: 400,
    code: 'invalid_request',
  });
});

test('names the path of an invalid value', async ({ device }) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1, { sound: 'Bell' })],
  });
  expect(response.body.error.message).toBe(
    'alarms[0].sound: Expected 1 to 32 lower-case letters',
  );
});

test.for([
  [
    'an alarm sent twice',
    { alarms: [buildAlarm(1), buildAlarm(2), buildAlarm(1)] },
    buildAlarmId(1),
  ],
  [
    'an alarm sent with its tombstone',
    { alarms: [buildAlarm(1)], deletedAlarms: [buildTombstone(1)] },
    buildAlarmId(1),
  ],
  [
    'a reminder sent twice',
    { reminders: [buildReminder(REMINDER_KEY), buildReminder(REMINDER_KEY)] },
    REMINDER_KEY,
  ],
] as const)('refuses %s', async ([, changes, expectedId], { device }) => {
  expect(getRefusal(await device.putSync(changes))).toEqual({
    status: 400,
    code: 'duplicate_id',
    refusedIds: [expectedId],
  });
});

test('accepts a timestamp 60 seconds ahead', async ({ device }) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1, { updatedAt: '2027-01-12T15:01:00.000Z' })],
  });
  expect(response.status).toBe(200);
});

test('names every record more than 60 seconds ahead, with the server time', async ({
  device,
}) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1), buildAlarm(2, { updatedAt: TOO_FAR_AHEAD })],
    deletedAlarms: [buildTombstone(3, TOO_FAR_AHEAD)],
    settings: { theme: { value: 2, updatedAt: TOO_FAR_AHEAD } },
    reminders: [buildReminder(REMINDER_KEY, true, TOO_FAR_AHEAD)],
  });
  expect(getRefusal(response)).toEqual({
    status: 400,
    code: 'future_timestamp',
    serverTime: '2027-01-12T15:00:00.000Z',
    refusedIds: [buildAlarmId(2), buildAlarmId(3), 'theme', REMINDER_KEY],
  });
});

test('stores nothing from a refused request', async ({ device }) => {
  await device
    .putSync({
      alarms: [buildAlarm(1), buildAlarm(2, { updatedAt: TOO_FAR_AHEAD })],
    })
    .expect(400);
  expect((await device.getSync()).body.alarms).toEqual([]);
});
