import { expect } from 'vitest';
import type { Device } from '../support/createClient.js';
import { test } from '../support/fixtures.js';
import {
  buildAlarm,
  buildAlarmId,
  buildList,
  buildReminder,
  buildTombstone,
  EARLIER,
  LATER,
  NOW,
} from '../support/records.js';
import { countStatuses, getRefusal } from '../support/responses.js';

const BATCH_SIZE = 2500;

async function storeRecords(
  device: Device,
  collection: string,
  count: number,
  buildRecord: (index: number) => object,
) {
  const records = buildList(count, buildRecord);
  for (let start = 0; start < count; start += BATCH_SIZE) {
    await device
      .putSync({ [collection]: records.slice(start, start + BATCH_SIZE) })
      .expect(200);
  }
}

test('names only the new alarms past the 500th', async ({ device }) => {
  await storeRecords(device, 'alarms', 499, buildAlarm);
  const response = await device.putSync({
    alarms: [
      buildAlarm(600),
      buildAlarm(601),
      buildAlarm(602),
      buildAlarm(0, { updatedAt: LATER }),
    ],
  });
  expect(getRefusal(response)).toEqual({
    status: 409,
    code: 'alarm_limit_exceeded',
    refusedIds: [buildAlarmId(601), buildAlarmId(602)],
  });
});

test('stores nothing from a request past a limit', async ({ device }) => {
  await device
    .putSync({
      alarms: buildList(501, buildAlarm),
      settings: { theme: { value: 2, updatedAt: NOW } },
    })
    .expect(409);
  expect((await device.getSync()).body).toMatchObject({
    alarms: [],
    settings: expect.not.objectContaining({ theme: expect.anything() }),
  });
});

test('accepts an edit at the alarm limit', async ({ device }) => {
  await storeRecords(device, 'alarms', 500, buildAlarm);
  expect(
    (await device.putSync({ alarms: [buildAlarm(0, { updatedAt: LATER })] }))
      .status,
  ).toBe(200);
});

test('lets a delete make room for an alarm in the same request', async ({
  device,
}) => {
  await storeRecords(device, 'alarms', 500, buildAlarm);
  const response = await device.putSync({
    alarms: [buildAlarm(600)],
    deletedAlarms: [buildTombstone(0, LATER)],
  });
  expect(response.status).toBe(200);
});

test('accepts an undone delete at the alarm limit', async ({ device }) => {
  await device.putSync({
    alarms: buildList(500, buildAlarm),
    deletedAlarms: [buildTombstone(600, EARLIER)],
  });
  expect(
    (await device.putSync({ alarms: [buildAlarm(600)] })).body.alarms,
  ).toHaveLength(501);
});

test('holds the alarm limit under concurrent PUTs', async ({ device }) => {
  await storeRecords(device, 'alarms', 498, buildAlarm);
  const requests = buildList(10, index =>
    device.putSync({ alarms: [buildAlarm(600 + index)] }),
  );
  expect(await countStatuses(requests)).toEqual({ 200: 2, 409: 8 });
});

test('refuses the 10,001st alarm id', async ({ device }) => {
  await storeRecords(device, 'deletedAlarms', 10_000, buildTombstone);
  const response = await device.putSync({
    alarms: [buildAlarm(0, { updatedAt: LATER }), buildAlarm(10_000)],
  });
  expect(getRefusal(response)).toEqual({
    status: 409,
    code: 'record_limit_exceeded',
    refusedIds: [buildAlarmId(10_000)],
  });
});

test('refuses the 10,001st reminder', async ({ device }) => {
  await storeRecords(device, 'reminders', 10_000, index =>
    buildReminder(`holiday:${index}:2027-01-18`),
  );
  const response = await device.putSync({
    reminders: [buildReminder('decision:FED:2027-01-27')],
  });
  expect(getRefusal(response)).toEqual({
    status: 409,
    code: 'record_limit_exceeded',
    refusedIds: ['decision:FED:2027-01-27'],
  });
});

test('refuses a body over 256 kB', async ({ device }) => {
  const response = await device.putSync({
    deletedAlarms: buildList(4000, buildTombstone),
  });
  expect(getRefusal(response)).toEqual({ status: 413, code: 'body_too_large' });
});
