import type { ExchangeMarket, Schedule } from '../schedule/types';
import { getAlarmOccurrences } from './getAlarmOccurrences';
import type { Alarm, AlarmDraft, AlarmOccurrence } from './types';

/** `suspended` needs Pro; `unavailable` has lost its exchange or its event. */
export type AlarmState = 'active' | 'off' | 'suspended' | 'unavailable';

export type AlarmSummary = {
  alarm: Alarm;
  state: AlarmState;
  market?: ExchangeMarket;
  /** When it rings next, or would if it were active. */
  nextFireAtMs?: number;
};

/** The next occurrence, whether or not `alarm` is enabled. */
export function previewNextOccurrence(
  schedule: Schedule,
  alarm: AlarmDraft,
  nowMs: number,
): AlarmOccurrence | undefined {
  return getAlarmOccurrences(
    schedule,
    { ...alarm, enabled: true },
    nowMs,
    1,
  )[0];
}

function getAlarmState(
  alarm: Alarm,
  hasOccurrence: boolean,
  isActive: boolean,
): AlarmState {
  if (!hasOccurrence) {
    return 'unavailable';
  }
  if (!alarm.enabled) {
    return 'off';
  }
  return isActive ? 'active' : 'suspended';
}

/** Sorted by next time regardless of state, so a toggle does not move a row. */
export function summarizeAlarms(
  schedule: Schedule,
  alarms: Alarm[],
  activeAlarms: Alarm[],
  nowMs: number,
): AlarmSummary[] {
  const activeSet = new Set(activeAlarms);
  const getSortKey = (summary: AlarmSummary): number =>
    summary.nextFireAtMs ?? Number.MAX_SAFE_INTEGER;
  return alarms
    .map(alarm => {
      const nextFireAtMs = previewNextOccurrence(
        schedule,
        alarm,
        nowMs,
      )?.fireAtMs;
      const state = getAlarmState(
        alarm,
        nextFireAtMs !== undefined,
        activeSet.has(alarm),
      );
      return {
        alarm,
        state,
        market: schedule.markets.get(alarm.exchangeId),
        nextFireAtMs,
      };
    })
    .sort(
      (first, second) =>
        getSortKey(first) - getSortKey(second) ||
        (first.alarm.id < second.alarm.id ? -1 : 1),
    );
}
