import fc from 'fast-check';
import { replanNotifications } from '../../src/store/notifications/replanNotifications';
import { restartDevice } from '../createTestDevice';
import { listExpectedNotifications } from './listExpectedNotifications';
import { DAY_MS, getLocalDate } from './referenceTime';
import {
  launchApp,
  listDeliveredNotifications,
  setUpDevice,
} from './simulatedDevice';
import { USERS } from './simulatedUsers';

const END_MS = Date.parse('2028-01-01');
const NYSE_CLOSURES = [
  '01-01',
  '01-18',
  '02-15',
  '03-26',
  '05-31',
  '06-18',
  '07-05',
  '09-06',
  '11-25',
  '12-24',
].map(monthDay => `2027-${monthDay}`);

/**
 * Every third day the app is opened at a random time. Half of these launches
 * fall within seconds of a notification, where a replan could lose it.
 */
function listLaunches({ stays }, expected) {
  const dayOffsets = fc.sample(fc.noBias(fc.integer({ min: 0, max: DAY_MS })), {
    seed: 5,
    numRuns: 120,
  });
  const fireTimes = expected.map(line => Date.parse(line.split(' ')[0]));
  const launches = dayOffsets.map((offsetMs, index) => {
    const randomMs = Date.parse('2027-01-02') + index * 3 * DAY_MS + offsetMs;
    const nextFireMs = fireTimes.find(fireAtMs => fireAtMs > randomMs);
    return {
      atMs: index % 2 ? randomMs : nextFireMs + 1000 - (index % 7) * 1000,
    };
  });
  const arrivals = stays
    .slice(1)
    .map(({ start, timeZone }) => ({ atMs: Date.parse(start), timeZone }));
  return [...launches, ...arrivals].sort(
    (first, second) => first.atMs - second.atMs,
  );
}

async function simulateYear(user, expected) {
  let device = await setUpDevice(user);
  const { clock, notifications } = device.services;
  for (const [index, { atMs, timeZone }] of listLaunches(
    user,
    expected,
  ).entries()) {
    // The OS has not yet delivered what fell due in the last two seconds.
    notifications.advanceTo(atMs - 2000);
    clock.advanceTo(atMs);
    if (timeZone) {
      clock.setTimeZone(timeZone);
    }
    if (index % 3 === 0) {
      device = restartDevice(device);
    }
    await launchApp(device);
  }
  notifications.advanceTo(END_MS);
  return device.services;
}

function listBefore(lines, endMs) {
  return lines.filter(line => line < new Date(endMs).toISOString());
}

describe.each(USERS)('a user $name', user => {
  const expected = listExpectedNotifications(user);

  describe('who opens the app every few days in 2027', () => {
    let services;

    beforeAll(async () => {
      services = await simulateYear(user, expected);
    });

    test('receives every notification once, at its instant', () => {
      expect(listDeliveredNotifications(services)).toEqual(expected);
    });

    test('hears both simultaneous alarms on each of the 251 NYSE trading days', () => {
      expect(
        services.notifications.delivered.filter(
          ({ title }) => title === 'NYSE opens in 5 minutes',
        ),
      ).toHaveLength(502);
    });

    test('hears no NYSE alarm on a holiday', () => {
      const dates = services.notifications.delivered
        .filter(
          ({ alarmSound, title }) => alarmSound && title.startsWith('NYSE'),
        )
        .map(({ fireAtMs }) => getLocalDate(fireAtMs, 'America/New_York'));
      expect(NYSE_CLOSURES.filter(date => dates.includes(date))).toEqual([]);
    });

    test('has at most 60 pending', () => {
      expect(services.notifications.maxPendingCount).toBe(60);
    });
  });

  test('who leaves the app closed misses nothing until a day after the reminder', async () => {
    const { services } = await setUpDevice(user);
    services.notifications.advanceTo(END_MS);
    const reminder = services.notifications.delivered.find(
      ({ title }) => title === 'Open Bellhour to keep your alarms ringing',
    );
    expect(listDeliveredNotifications(services)).toEqual(
      expect.arrayContaining(listBefore(expected, reminder.fireAtMs + DAY_MS)),
    );
  });
});

test('replanning on each delivery keeps the queue filled while the app stays closed', async () => {
  const [user] = USERS;
  const endMs = Date.parse('2027-01-20');
  const { services, store } = await setUpDevice(user);
  const { clock, notifications } = services;
  while (notifications.pending[0].fireAtMs < endMs) {
    const [item] = notifications.pending;
    clock.advanceTo(item.fireAtMs);
    notifications.deliver(item);
    await store.dispatch(replanNotifications());
  }
  expect(listDeliveredNotifications(services)).toEqual(
    listBefore(listExpectedNotifications(user), endMs),
  );
});
