import { useMemo } from 'react';
import {
  summarizeAlarms,
  type AlarmSummary,
} from '../domain/alarms/summarizeAlarms';
import {
  selectActiveAlarms,
  selectAlarms,
  selectSchedule,
} from '../store/selectors';
import { useAppSelector } from './useAppStore';

export function useAlarmSummaries(nowMs: number): AlarmSummary[] {
  const schedule = useAppSelector(selectSchedule);
  const alarms = useAppSelector(selectAlarms);
  const activeAlarms = useAppSelector(selectActiveAlarms);
  return useMemo(
    () => summarizeAlarms(schedule, alarms, activeAlarms, nowMs),
    [activeAlarms, alarms, nowMs, schedule],
  );
}
