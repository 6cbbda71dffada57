import fc from 'fast-check';
import { schedule, toIso } from '../../../test/fixtures';
import { createPlanInput, createStoredAlarm } from '../../../test/planFixtures';
import { listDueNotifications } from './listDueNotifications';
import { planNotifications } from './planNotifications';

const START_MS = Date.parse('2027-01-12T00:00Z');

function planAlarms(offsets, slotCount) {
  const alarms = offsets.map((offsetMin, index) =>
    createStoredAlarm({ id: `alarm${index}`, offsetMin }),
  );
  return planNotifications(createPlanInput({ alarms }), START_MS, slotCount);
}

function listKindsAndTimes({ notifications }) {
  return notifications.map(({ kind, fireAtMs }) => [kind, toIso(fireAtMs)]);
}

describe('planNotifications', () => {
  test('gives the last slot to a reminder, a day before the queue runs out', () => {
    expect(listKindsAndTimes(planAlarms([5], 4))).toEqual([
      ['alarm', '2027-01-12T14:25:00Z'],
      ['alarm', '2027-01-13T14:25:00Z'],
      ['alarm', '2027-01-14T14:25:00Z'],
      ['refill', '2027-01-13T14:25:00Z'],
    ]);
  });

  test('reports the first notification that does not fit', () => {
    expect(toIso(planAlarms([5], 4).firstUnscheduledMs)).toBe(
      '2027-01-15T14:25:00Z',
    );
  });

  test('reminds with the last notification when the queue lasts less than a day', () => {
    expect(listKindsAndTimes(planAlarms([30, 20, 10], 3)).pop()).toEqual([
      'refill',
      '2027-01-12T14:10:00Z',
    ]);
  });

  test('reminds before an instant whose notifications do not all fit', () => {
    expect(listKindsAndTimes(planAlarms([30, 10, 10], 3)).pop()).toEqual([
      'refill',
      '2027-01-12T14:00:00Z',
    ]);
  });

  test('adds no reminder when the notifications fit exactly', () => {
    const input = createPlanInput({
      reminders: { 'holiday:XNYS:2027-01-18': true },
    });
    expect(listKindsAndTimes(planNotifications(input, START_MS, 1))).toEqual([
      ['holiday', '2027-01-17T18:00:00Z'],
    ]);
  });

  test('prefers an alarm to an alert for the same instant', () => {
    const input = createPlanInput({
      alarms: [createStoredAlarm({ exchangeId: 'XLON', offsetMin: 0 })],
      overlapAlerts: true,
    });
    expect(planNotifications(input, START_MS, 2).notifications[0].kind).toBe(
      'alarm',
    );
  });

  test('plans nothing without slots', () => {
    expect(planAlarms([5], 0).notifications).toEqual([]);
  });
});

describe('for any alarms, alerts, zone and start time', () => {
  const drafts = fc.record({
    exchangeId: fc.constantFrom(...schedule.markets.keys()),
    event: fc.constantFrom('preMarket', 'open', 'close'),
    offsetMin: fc.constantFrom(0, 5, 120),
    days: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
  });
  const inputs = fc
    .record({
      alarms: fc
        .array(drafts, { minLength: 1, maxLength: 150, size: 'max' })
        .map(alarms =>
          alarms.map((draft, index) =>
            createStoredAlarm({ ...draft, id: `alarm${index}` }),
          ),
        ),
      timeZone: fc.constantFrom(
        'Europe/London',
        'Pacific/Auckland',
        'America/Santiago',
      ),
      dstAlerts: fc.boolean(),
      overlapAlerts: fc.boolean(),
      cbAlerts: fc.boolean(),
      digestTime: fc.constantFrom(null, '00:30', '07:00'),
    })
    .map(createPlanInput);
  const instants = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2028-01-01'),
  });

  function assertProperty(predicate) {
    fc.assert(
      fc.property(inputs, instants, (input, startMs) =>
        predicate(planNotifications(input, startMs, 60), input, startMs),
      ),
      // Shrinking a failure with 150 alarms takes minutes.
      { seed: 4, numRuns: 50, endOnFailure: true },
    );
  }

  test('the plan fills 60 slots with distinct ids', () => {
    assertProperty(({ notifications }) => {
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(60);
    });
  });

  test('everything before the first unscheduled instant is planned', () => {
    assertProperty(({ notifications, firstUnscheduledMs }, input, startMs) => {
      const due = listDueNotifications(input, {
        startMs,
        endMs: firstUnscheduledMs,
      });
      expect(notifications.slice(0, due.length).map(({ id }) => id)).toEqual(
        due.map(({ id }) => id),
      );
    });
  });

  test('the reminder is ahead, and precedes the first unscheduled instant', () => {
    assertProperty(({ notifications, firstUnscheduledMs }, _input, startMs) => {
      const { fireAtMs } = notifications.find(({ kind }) => kind === 'refill');
      return startMs <= fireAtMs && fireAtMs < firstUnscheduledMs;
    });
  });
});
