import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  buildAlarm,
  buildList,
  buildReminder,
  buildTombstone,
  EARLIER,
  LATER,
  NO_CHANGES,
  NOW,
} from '../support/records.js';

const HOLIDAY_KEY = 'holiday:XNYS:2027-01-18';
const DECISION_KEY = 'decision:FED:2027-01-27';

const ALL_KINDS = {
  alarms: [buildAlarm(1)],
  deletedAlarms: [buildTombstone(2)],
  settings: {
    locale: { value: 'zh-Hans', updatedAt: NOW },
    digestTime: { value: null, updatedAt: NOW },
    favoriteExchangeIds: { value: ['XLON', 'XNYS'], updatedAt: NOW },
  },
  reminders: [buildReminder(HOLIDAY_KEY)],
};

test('returns the empty state of a new account', async ({ device }) => {
  expect((await device.getSync()).body).toEqual({
    alarms: [],
    deletedAlarms: [],
    settings: {},
    reminders: [],
    serverTime: '2027-01-12T15:00:00.000Z',
    accountId: device.accountId,
  });
});

test("returns one device's records to another", async ({ client, device }) => {
  await (await client.signIn()).putSync(ALL_KINDS);
  expect((await device.getSync()).body).toMatchObject(ALL_KINDS);
});

test('answers a PUT with the whole state', async ({ device }) => {
  await device.putSync(ALL_KINDS);
  expect((await device.putSync({})).body).toEqual({
    ...ALL_KINDS,
    serverTime: NOW,
    accountId: device.accountId,
  });
});

test('hides records from other accounts', async ({ client, device }) => {
  await device.putSync(ALL_KINDS);
  const otherDevice = await client.signIn('other@example.com');
  expect((await otherDevice.getSync()).body).toEqual({
    ...NO_CHANGES,
    serverTime: NOW,
    accountId: otherDevice.accountId,
  });
});

test('keeps an alarm when another account deletes the same id', async ({
  client,
  device,
}) => {
  await device.putSync({ alarms: [buildAlarm(1)] });
  await (
    await client.signIn('other@example.com')
  ).putSync({ deletedAlarms: [buildTombstone(1, LATER)] });
  expect((await device.getSync()).body.alarms).toEqual([buildAlarm(1)]);
});

test.for([
  ['applies a newer', LATER, 30],
  ['ignores an equally old', NOW, 5],
  ['ignores an older', EARLIER, 5],
] as const)(
  '%s alarm edit',
  async ([, updatedAt, expectedOffsetMin], { device }) => {
    await device.putSync({ alarms: [buildAlarm(1)] });
    const response = await device.putSync({
      alarms: [buildAlarm(1, { offsetMin: 30, updatedAt })],
    });
    expect(response.body.alarms).toMatchObject([
      { offsetMin: expectedOffsetMin },
    ]);
  },
);

test('replaces an alarm with a newer tombstone', async ({ device }) => {
  await device.putSync({ alarms: [buildAlarm(1)] });
  const response = await device.putSync({
    deletedAlarms: [buildTombstone(1, LATER)],
  });
  expect(response.body).toMatchObject({
    alarms: [],
    deletedAlarms: [buildTombstone(1, LATER)],
  });
});

test('ignores a tombstone older than the last edit', async ({ device }) => {
  await device.putSync({ alarms: [buildAlarm(1)] });
  const response = await device.putSync({
    deletedAlarms: [buildTombstone(1, EARLIER)],
  });
  expect(response.body).toMatchObject({
    alarms: [buildAlarm(1)],
    deletedAlarms: [],
  });
});

test('keeps an alarm deleted when an older edit arrives', async ({
  device,
}) => {
  await device.putSync({ deletedAlarms: [buildTombstone(1, LATER)] });
  expect(
    (await device.putSync({ alarms: [buildAlarm(1)] })).body.alarms,
  ).toEqual([]);
});

test('restores a deleted alarm on a later edit', async ({ device }) => {
  await device.putSync({ deletedAlarms: [buildTombstone(1, EARLIER)] });
  const response = await device.putSync({ alarms: [buildAlarm(1)] });
  expect(response.body).toMatchObject({
    alarms: [buildAlarm(1)],
    deletedAlarms: [],
  });
});

test('merges each settings field on its own', async ({ device }) => {
  await device.putSync({
    settings: {
      theme: { value: 2, updatedAt: NOW },
      mode: { value: 'dark', updatedAt: NOW },
    },
  });
  const response = await device.putSync({
    settings: {
      theme: { value: 7, updatedAt: EARLIER },
      mode: { value: 'light', updatedAt: LATER },
    },
  });
  expect(response.body.settings).toEqual({
    theme: { value: 2, updatedAt: NOW },
    mode: { value: 'light', updatedAt: LATER },
  });
});

test('merges each reminder on its own', async ({ device }) => {
  await device.putSync({
    reminders: [buildReminder(HOLIDAY_KEY), buildReminder(DECISION_KEY)],
  });
  const response = await device.putSync({
    reminders: [
      buildReminder(HOLIDAY_KEY, false, EARLIER),
      buildReminder(DECISION_KEY, false, LATER),
    ],
  });
  expect(response.body.reminders).toMatchObject([
    { key: HOLIDAY_KEY, enabled: true },
    { key: DECISION_KEY, enabled: false },
  ]);
});

test("does not store an alarm's device-only properties", async ({ device }) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1, { notificationIds: ['alarm-1'] })],
  });
  expect(response.body.alarms).toEqual([buildAlarm(1)]);
});

test('keeps the alarms of 24 concurrent PUTs', async ({ device }) => {
  await Promise.all(
    buildList(24, index =>
      device.putSync({ alarms: [buildAlarm(index)] }).expect(200),
    ),
  );
  expect((await device.getSync()).body.alarms).toHaveLength(24);
});

test('keeps the newest of 24 concurrent edits', async ({ device }) => {
  const buildEdit = (offsetMin: number) =>
    buildAlarm(1, {
      offsetMin,
      updatedAt: new Date(Date.parse(NOW) + offsetMin).toISOString(),
    });
  await Promise.all(
    buildList(24, index =>
      device.putSync({ alarms: [buildEdit(24 - index)] }).expect(200),
    ),
  );
  expect((await device.getSync()).body.alarms).toMatchObject([
    { offsetMin: 24 },
  ]);
});
