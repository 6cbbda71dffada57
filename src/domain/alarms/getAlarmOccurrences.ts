import { listTradingDays } from '../schedule/getTradingDay';
import type { Schedule, TradingDay } from '../schedule/types';
import { getIsoWeekday, WEEKDAYS } from '../time/calendarDate';
import { collectAhead } from '../time/collectAhead';
import { containsInstant, type InstantRange } from '../time/instantRange';
import { MINUTE_MS } from '../time/units';
import { findEventMs, isAlarmSupported } from './alarmEvents';
import type { AlarmDraft, AlarmOccurrence } from './types';

/** With all five weekdays selected, special weekend sessions ring too. */
function isSelectedDay(days: number[], day: TradingDay): boolean {
  return (
    WEEKDAYS.every(weekday => days.includes(weekday)) ||
    days.includes(getIsoWeekday(day.date))
  );
}

/** The occurrences that fire in `range`, in order. A disabled alarm has none. */
export function listAlarmOccurrences(
  schedule: Schedule,
  alarm: AlarmDraft,
  range: InstantRange,
): AlarmOccurrence[] {
  const market = schedule.markets.get(alarm.exchangeId);
  if (!market || !alarm.enabled || !isAlarmSupported(schedule, alarm)) {
    return [];
  }
  const offsetMs = alarm.offsetMin * MINUTE_MS;
  const eventRange = {
    startMs: range.startMs + offsetMs,
    endMs: range.endMs + offsetMs,
  };
  return listTradingDays(market, eventRange)
    .filter(day => isSelectedDay(alarm.days, day))
    .flatMap(day => findEventMs(day, alarm.event) ?? [])
    .filter(eventAtMs => containsInstant(eventRange, eventAtMs))
    .map(eventAtMs => ({ fireAtMs: eventAtMs - offsetMs, eventAtMs }));
}

/** The next `maxCount` occurrences that fire after `nowMs`. */
export function getAlarmOccurrences(
  schedule: Schedule,
  alarm: AlarmDraft,
  nowMs: number,
  maxCount: number,
): AlarmOccurrence[] {
  return collectAhead(nowMs + 1, maxCount, range =>
    listAlarmOccurrences(schedule, alarm, range),
  );
}
