import { listAlarmOccurrences } from '../alarms/getAlarmOccurrences';
import { groupBy } from '../groupBy';
import { listDecisions } from '../schedule/decisions';
import { toHolidayEntry, getHolidayKey } from '../schedule/holidays';
import { listPendingShifts } from '../schedule/openingShifts';
import { listOverlaps } from '../schedule/overlaps';
import {
  isDecisionReminderOn,
  isHolidayReminderOn,
} from '../settings/settings';
import { fromEpochDay } from '../time/calendarDate';
import { containsInstant, type InstantRange } from '../time/instantRange';
import { DAY_MS, HOUR_MS } from '../time/units';
import { listZonedDates, toInstantMs } from '../time/zonedTime';
import { buildDigest } from './buildDigest';
import { getEveMs } from './eveAlert';
import type { PlanInput, PlannedNotification } from './types';

/** May return notifications outside `range`, but misses none inside it. */
type NotificationSource = (
  input: PlanInput,
  range: InstantRange,
) => PlannedNotification[];

export const ALARM_ID_PREFIX = 'alarm:';

/** An alert comes less than two days before its subject. */
function extendToSubjects(range: InstantRange): InstantRange {
  return { startMs: range.startMs, endMs: range.endMs + 2 * DAY_MS };
}

export const listAlarmNotifications: NotificationSource = (
  { schedule, alarms },
  range,
) =>
  alarms.flatMap(alarm => {
    const market = schedule.markets.get(alarm.exchangeId);
    if (!market) {
      return [];
    }
    return listAlarmOccurrences(schedule, alarm, range).map(
      ({ fireAtMs, eventAtMs }) => ({
        kind: 'alarm',
        id: `${ALARM_ID_PREFIX}${alarm.id}:${fireAtMs}`,
        fireAtMs,
        alarm,
        market,
        eventAtMs,
      }),
    );
  });

/** One alert before the clock change and one before the first moved opening. */
const listShiftNotifications: NotificationSource = (
  { settings, trackedMarkets, timeZone },
  range,
) => {
  if (!settings.dstAlerts) {
    return [];
  }
  const alerts = trackedMarkets
    .flatMap(market =>
      listPendingShifts(market, extendToSubjects(range), timeZone),
    )
    .flatMap(shift => {
      const fireTimes = new Set([
        getEveMs(shift.clockChangeMs, timeZone),
        getEveMs(shift.firstMovedOpenMs, timeZone),
      ]);
      return [...fireTimes].map(fireAtMs => ({ fireAtMs, shift }));
    });
  const alertsById = groupBy(
    alerts,
    ({ fireAtMs, shift }) => `shift:${fireAtMs}:${shift.shiftMinutes}`,
  );
  return [...alertsById].map(([id, group]) => ({
    kind: 'openingShift',
    id,
    fireAtMs: group[0].fireAtMs,
    shifts: group.map(({ shift }) => shift),
  }));
};

const listOverlapNotifications: NotificationSource = ({ settings }, range) =>
  (settings.overlapAlerts ? listOverlaps(range) : []).map(overlap => ({
    kind: 'overlap',
    id: `overlap:${overlap.id}:${overlap.startMs}`,
    fireAtMs: overlap.startMs,
    overlap,
  }));

const listDecisionNotifications: NotificationSource = (
  { schedule, settings },
  range,
) =>
  listDecisions(schedule, extendToSubjects(range))
    .filter(decision => isDecisionReminderOn(settings, decision.key))
    .map(decision => ({
      kind: 'decision',
      id: decision.key,
      fireAtMs: decision.remindAtMs,
      decision,
    }));

const listHolidayNotifications: NotificationSource = (
  { schedule, settings, timeZone },
  range,
) => {
  // An exchange's date is at most a day from the date in UTC.
  const { startMs, endMs } = extendToSubjects(range);
  const firstDate = fromEpochDay(Math.floor(startMs / DAY_MS) - 1);
  const lastDate = fromEpochDay(Math.floor(endMs / DAY_MS) + 1);
  const holidays = schedule.bundle.holidays.filter(
    ({ date }) => firstDate <= date && date <= lastDate,
  );
  return holidays.flatMap(holiday => {
    const market = schedule.markets.get(holiday.exchangeId);
    if (
      !market ||
      !isHolidayReminderOn(
        settings,
        getHolidayKey(holiday.exchangeId, holiday.date),
      )
    ) {
      return [];
    }
    const entry = toHolidayEntry(market, holiday);
    return {
      kind: 'holiday',
      id: entry.key,
      fireAtMs: getEveMs(entry.affectedOpenMs, timeZone),
      entry,
    };
  });
};

const listDigestNotifications: NotificationSource = (input, range) => {
  const { digestTime } = input.settings;
  if (digestTime === null) {
    return [];
  }
  // A clock change can move the previous date's digest past midnight.
  const searchRange = { startMs: range.startMs - HOUR_MS, endMs: range.endMs };
  return listZonedDates(searchRange, input.timeZone).flatMap(date => {
    const fireAtMs = toInstantMs(date, digestTime, input.timeZone);
    const digest = buildDigest(input, fireAtMs);
    return digest
      ? { kind: 'digest', id: `digest:${date}`, fireAtMs, digest }
      : [];
  });
};

/** In order of priority among notifications for the same instant. */
const SOURCES = [
  listAlarmNotifications,
  listShiftNotifications,
  listDecisionNotifications,
  listHolidayNotifications,
  listOverlapNotifications,
  listDigestNotifications,
];

/** Every alarm and alert that fires in `range`, nearest first. */
export function listDueNotifications(
  input: PlanInput,
  range: InstantRange,
): PlannedNotification[] {
  return SOURCES.flatMap(listNotifications => listNotifications(input, range))
    .filter(({ fireAtMs }) => containsInstant(range, fireAtMs))
    .sort((first, second) => first.fireAtMs - second.fireAtMs);
}
