import { createTestLocalizer, toIso } from '../../../test/fixtures';
import { createPlanInput, createStoredAlarm } from '../../../test/planFixtures';
import { planQueueUpdate } from './planQueueUpdate';

const NOON = '2027-01-12T12:00Z';
const ONE_ALARM = { alarms: [createStoredAlarm()] };
const FIRST_ID = `alarm:first:${Date.parse('2027-01-12T14:25Z')}`;

function planUpdate(options, now, context = {}) {
  return planQueueUpdate(createPlanInput(options), {
    nowMs: Date.parse(now),
    pending: [],
    localizer: createTestLocalizer(),
    reservedSlotCount: 0,
    shouldRecreate: false,
    shouldSendTest: false,
    ...context,
  });
}

/** The queue that an empty device gets at noon. */
function createPending(options, context = {}) {
  return planUpdate(options, NOON, context).itemsToSchedule;
}

describe('the difference from the pending items', () => {
  const pending = createPending(ONE_ALARM);

  test('is empty when nothing has changed', () => {
    expect(
      planUpdate(ONE_ALARM, '2027-01-12T13:00Z', { pending }),
    ).toMatchObject({ idsToCancel: [], itemsToSchedule: [] });
  });

  test('adds one item and moves the reminder after a delivery', () => {
    const { itemsToSchedule } = planUpdate(ONE_ALARM, '2027-01-12T15:00Z', {
      pending: pending.slice(1),
    });
    // The 60th NYSE session from 12 January is on 8 April.
    expect(
      itemsToSchedule.map(({ title, fireAtMs }) => [title, toIso(fireAtMs)]),
    ).toEqual([
      ['NYSE opens in 5 minutes', '2027-04-08T13:25:00Z'],
      ['Open Bellhour to keep your alarms ringing', '2027-04-07T13:25:00Z'],
    ]);
  });

  test('replaces items whose text has changed', () => {
    const localizer = createTestLocalizer({ timeZone: 'Asia/Tokyo' });
    expect(
      planUpdate(ONE_ALARM, NOON, { pending, localizer }).itemsToSchedule[0],
    ).toMatchObject({
      id: FIRST_ID,
      body: '23:30 your time · 09:30 in New York',
    });
  });

  test('cancels everything when the only alarm is deleted', () => {
    expect(planUpdate({}, NOON, { pending }).idsToCancel).toHaveLength(60);
  });

  test('is the whole queue when it must be recreated', () => {
    expect(
      planUpdate(ONE_ALARM, NOON, { pending, shouldRecreate: true })
        .itemsToSchedule,
    ).toEqual(pending);
  });
});

describe('an alarm that is due at 14:25', () => {
  const pending = createPending(ONE_ALARM);

  test.each([
    ['just outside the scheduling margin', '2027-01-12T14:24:57Z'],
    ['about to fire', '2027-01-12T14:24:59Z'],
    ['at its instant', '2027-01-12T14:25:00Z'],
    ['almost an hour overdue', '2027-01-12T15:24:59Z'],
  ])('is kept when %s', (_name, now) => {
    expect(planUpdate(ONE_ALARM, now, { pending }).idsToCancel).toEqual([]);
  });

  test('is cancelled when an hour overdue', () => {
    expect(
      planUpdate(ONE_ALARM, '2027-01-12T15:25Z', { pending }).idsToCancel,
    ).toEqual([FIRST_ID]);
  });

  test.each([
    ['deleted', []],
    ['moved', [createStoredAlarm({ offsetMin: 10 })]],
  ])('is cancelled when its alarm is %s', (_name, alarms) => {
    expect(
      planUpdate({ alarms }, '2027-01-12T14:24:59Z', { pending }).idsToCancel,
    ).toContain(FIRST_ID);
  });

  test('is not scheduled again in the past when the queue is recreated', () => {
    const { itemsToSchedule } = planUpdate(ONE_ALARM, '2027-01-12T14:26Z', {
      pending,
      shouldRecreate: true,
    });
    expect(toIso(itemsToSchedule[0].fireAtMs)).toBe('2027-01-13T14:25:00Z');
  });

  test('still occupies a slot while overdue', () => {
    expect(
      planUpdate(ONE_ALARM, '2027-01-12T14:26Z', {
        pending,
        shouldRecreate: true,
      }).itemsToSchedule,
    ).toHaveLength(59);
  });
});

describe('other pending items', () => {
  test('an overdue alert is kept', () => {
    const options = { overlapAlerts: true };
    expect(
      planUpdate(options, '2027-01-12T15:00Z', {
        pending: createPending(options),
      }).idsToCancel,
    ).toEqual([]);
  });

  test('the test notification is kept', () => {
    const pending = createPending({}, { shouldSendTest: true });
    expect(
      planUpdate({}, '2027-01-12T12:00:01Z', { pending }).idsToCancel,
    ).toEqual([]);
  });

  test('the test notification counts toward the 60', () => {
    expect(createPending(ONE_ALARM, { shouldSendTest: true })).toHaveLength(60);
  });

  test('reserved slots count toward the 60', () => {
    expect(createPending(ONE_ALARM, { reservedSlotCount: 4 })).toHaveLength(56);
  });
});

test('says in the reminder until when alarms are set', () => {
  expect(createPending(ONE_ALARM).pop()).toMatchObject({
    body: 'They are set until Wed 14:25. Opening the app sets the next ones.',
    url: 'bellhour://alarms',
  });
});
