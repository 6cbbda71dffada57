import { getEveMs } from '../notifications/eveAlert';
import { listDecisions, type RateDecision } from '../schedule/decisions';
import { listHolidayEntries, type HolidayEntry } from '../schedule/holidays';
import type { Schedule } from '../schedule/types';
import {
  isDecisionReminderOn,
  isHolidayReminderOn,
  type Settings,
} from '../settings/settings';
import {
  addCalendarDays,
  toEpochDay,
  type CalendarDate,
} from '../time/calendarDate';
import { getDayRange, getZonedDate } from '../time/zonedTime';
import { getCalendarSources, type CalendarSources } from './calendarFilter';

export type CalendarEntry = {
  key: string;
  /** The exchange's date for a holiday, the user's date for a decision. */
  date: CalendarDate;
  remindAtMs: number;
  /** The entry is in the past from this instant on. */
  endMs: number;
} & (
  | { kind: 'holiday'; holidayEntry: HolidayEntry }
  | { kind: 'decision'; decision: RateDecision }
);

type CalendarInput = {
  schedule: Schedule;
  sources: CalendarSources;
  timeZone: string;
};

function fromHoliday(
  holidayEntry: HolidayEntry,
  timeZone: string,
): CalendarEntry {
  const { key, holiday, market, affectedOpenMs } = holidayEntry;
  return {
    kind: 'holiday',
    key,
    date: holiday.date,
    remindAtMs: getEveMs(affectedOpenMs, timeZone),
    endMs: getDayRange(holiday.date, market.tz).endMs,
    holidayEntry,
  };
}

function fromDecision(decision: RateDecision, timeZone: string): CalendarEntry {
  return {
    kind: 'decision',
    key: decision.key,
    date: getZonedDate(decision.atMs, timeZone),
    remindAtMs: decision.remindAtMs,
    endMs: decision.atMs,
    decision,
  };
}

/** The entries from `firstDate` to `lastDate`, by date, decisions first. */
export function listCalendarEntries(
  { schedule, sources, timeZone }: CalendarInput,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarEntry[] {
  const decisions = listDecisions(schedule, {
    startMs: getDayRange(firstDate, timeZone).startMs,
    endMs: getDayRange(lastDate, timeZone).endMs,
  }).filter(({ centralBank }) => sources.centralBanks.includes(centralBank));
  const holidayEntries = sources.markets.flatMap(market =>
    listHolidayEntries(market, firstDate, lastDate),
  );
  return [
    ...decisions.map(decision => fromDecision(decision, timeZone)),
    ...holidayEntries.map(entry => fromHoliday(entry, timeZone)),
  ].sort((first, second) => toEpochDay(first.date) - toEpochDay(second.date));
}

/** Undefined when `key` is malformed or a newer bundle has removed its entry. */
export function findCalendarEntry(
  schedule: Schedule,
  key: string,
  timeZone: string,
): CalendarEntry | undefined {
  const keyDate = /:(2\d{3}-\d{2}-\d{2})$/.exec(key)?.[1];
  if (!keyDate || Number.isNaN(toEpochDay(keyDate))) {
    return undefined;
  }
  const sources = getCalendarSources(schedule, { kind: 'all' }, []);
  // A decision's key has the bank's date, which can be a day off the user's.
  return listCalendarEntries(
    { schedule, sources, timeZone },
    addCalendarDays(keyDate, -1),
    addCalendarDays(keyDate, 1),
  ).find(entry => entry.key.toLowerCase() === key.toLowerCase());
}

export function isReminderOn(
  settings: Settings,
  { kind, key }: CalendarEntry,
): boolean {
  return kind === 'decision'
    ? isDecisionReminderOn(settings, key)
    : isHolidayReminderOn(settings, key);
}
