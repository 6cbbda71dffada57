import { useMemo } from 'react';
import type { CalendarDate } from '../domain/time/calendarDate';
import { MINUTE_MS } from '../domain/time/units';
import { getZonedDate } from '../domain/time/zonedTime';
import { selectTimeZone } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useClockValue } from './useClock';

/** Every UTC offset is a multiple of this, and so is every local midnight. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The user's date. It follows midnight and a change of zone. */
export function useToday(): CalendarDate {
  const timeZone = useAppSelector(selectTimeZone);
  const quarterHourMs = useClockValue(
    nowMs => nowMs - (nowMs % QUARTER_HOUR_MS),
  );
  return useMemo(
    () => getZonedDate(quarterHourMs, timeZone),
    [quarterHourMs, timeZone],
  );
}
