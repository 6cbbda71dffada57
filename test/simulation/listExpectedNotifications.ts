// The notification rules, written again without the planner. Each function
// returns `[fireAtMs, subject]` pairs.
import bundle from '../../src/assets/schedule-bundle.json';
import { buildCalendar } from './referenceCalendar';
import {
  addDays,
  DATES,
  DAY_MS,
  findInstantMs,
  getLocalDate,
  getOffsetMs,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
} from './referenceTime';

function getEveMs(instantMs, timeZone) {
  return findInstantMs(
    addDays(getLocalDate(instantMs, timeZone), -1),
    '18:00',
    timeZone,
  );
}

function listAlarms(alarms, calendars) {
  return alarms.flatMap(({ exchangeId, event, offsetMin, days }) =>
    calendars
      .find(calendar => calendar.exchangeId === exchangeId)
      .days.filter(
        ({ date, actual }) => actual[event] && days.includes(getWeekday(date)),
      )
      .map(({ actual }) => [
        actual[event] - offsetMin * MINUTE_MS,
        `market/${exchangeId}`,
      ]),
  );
}

function listOverlaps() {
  return DATES.filter(
    date => getWeekday(date) <= 5 && !/12-25|01-01/.test(date),
  )
    .flatMap(date => [
      findInstantMs(date, '08:00', 'Europe/London'),
      findInstantMs(date, '09:30', 'America/New_York'),
    ])
    .map(startMs => [startMs, 'trading-day/overlaps']);
}

function listDecisions() {
  return bundle.centralBankEvents.map(({ bank, dateTimeUtc }) => {
    const date = dateTimeUtc.slice(0, 10);
    return [
      bank === 'BOJ'
        ? Date.parse(`${date}T11:15+09:00`)
        : Date.parse(dateTimeUtc) - 15 * MINUTE_MS,
      `calendar/decision:${bank}:${date}`,
    ];
  });
}

function listHolidays(calendars, timeZone) {
  return calendars.flatMap(({ exchangeId, days }) =>
    days
      .filter(({ holiday }) => holiday)
      .map(({ date, usual }) => [
        getEveMs(usual.open, timeZone),
        `calendar/holiday:${exchangeId}:${date}`,
      ]),
  );
}

function findClockChangeMs(startMs, timeZones) {
  const getOffsets = instantMs =>
    timeZones.map(timeZone => getOffsetMs(instantMs, timeZone)).join();
  let instantMs = startMs;
  while (getOffsets(instantMs) === getOffsets(startMs)) {
    instantMs += HOUR_MS;
  }
  return instantMs;
}

/** Compares the local times of consecutive openings. */
function listShifts(calendars, timeZone) {
  const codesByAlert = new Map();
  for (const { code, tz, days } of calendars) {
    const opens = days
      .filter(({ usual, actual }) => actual.open && actual.open === usual.open)
      .map(({ actual }) => actual.open);
    const localTimes = opens.map(
      openMs => (openMs + getOffsetMs(openMs, timeZone)) % DAY_MS,
    );
    opens.forEach((openMs, index) => {
      if (index === 0 || localTimes[index] === localTimes[index - 1]) {
        return;
      }
      const isLater =
        (localTimes[index] - localTimes[index - 1] + DAY_MS) % DAY_MS <
        DAY_MS / 2;
      const clockChangeMs = findClockChangeMs(opens[index - 1], [tz, timeZone]);
      for (const subjectMs of [clockChangeMs, openMs]) {
        const alert = `${getEveMs(subjectMs, timeZone)} ${isLater ? 'later' : 'earlier'}`;
        codesByAlert.set(alert, new Set(codesByAlert.get(alert)).add(code));
      }
    });
  }
  return [...codesByAlert].map(([alert, codes]) => {
    const [fireAtMs, direction] = alert.split(' ');
    return [Number(fireAtMs), [direction, ...[...codes].sort()].join(' ')];
  });
}

function listDigests(calendars, digestTime, timeZone) {
  // A holiday counts until its close; an opening or a decision is an instant.
  const subjects = [
    ...calendars
      .flatMap(({ days }) => days)
      .filter(({ usual }) => usual.open)
      .map(({ holiday, usual, actual }) => [
        usual.open,
        holiday ? (actual.close ?? usual.close) - 1 : usual.open,
      ]),
    ...bundle.centralBankEvents.map(({ dateTimeUtc }) => [
      Date.parse(dateTimeUtc),
      Date.parse(dateTimeUtc),
    ]),
  ];
  return DATES.map(date => findInstantMs(date, digestTime, timeZone))
    .filter(fireAtMs =>
      subjects.some(
        ([firstMs, lastMs]) =>
          firstMs < fireAtMs + DAY_MS && lastMs >= fireAtMs,
      ),
    )
    .map(fireAtMs => [fireAtMs, 'trading-day']);
}

export function formatNotification([fireAtMs, subject]) {
  return `${new Date(fireAtMs).toISOString()} ${subject}`;
}

/** Everything that `user` must receive in 2027, with every alert turned on. */
export function listExpectedNotifications({
  alarms,
  trackedIds,
  digestTime,
  stays,
}) {
  const calendars = trackedIds.map(buildCalendar);
  const zoneIndependent = [
    ...listAlarms(alarms, calendars),
    ...listOverlaps(),
    ...listDecisions(),
  ];
  return stays
    .flatMap(({ start, timeZone }, index) => {
      const end = stays[index + 1]?.start ?? '2028-01-01';
      return [
        ...zoneIndependent,
        ...listHolidays(calendars, timeZone),
        ...listShifts(calendars, timeZone),
        ...listDigests(calendars, digestTime, timeZone),
      ].filter(
        ([fireAtMs]) =>
          Date.parse(start) < fireAtMs && fireAtMs <= Date.parse(end),
      );
    })
    .map(formatNotification)
    .sort();
}
