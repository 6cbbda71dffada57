import { useMemo, useState } from 'react';
import {
  findCalendarEntry,
  listCalendarEntries,
  type CalendarEntry,
} from '../domain/calendar/calendarEntries';
import {
  getCalendarSources,
  getUnpublishedSources,
  type CalendarFilter,
  type CalendarSources,
} from '../domain/calendar/calendarFilter';
import {
  getFirstDate,
  getLastDate,
  getMonthOfDate,
  type CalendarMonth,
} from '../domain/calendar/calendarMonth';
import type { CalendarDate } from '../domain/time/calendarDate';
import {
  selectFavoriteMarkets,
  selectSchedule,
  selectTimeZone,
} from '../store/selectors';
import { useAppSelector } from './useAppStore';

type Selection = {
  /** Follows the current month while undefined. */
  month?: CalendarMonth;
  selectedDate?: CalendarDate;
  highlightedKey?: string;
};

export type CalendarViewState = Selection & {
  month: CalendarMonth;
  filter: CalendarFilter;
  /** The whole month's entries under `filter`. */
  entries: CalendarEntry[];
  unpublishedSources: CalendarSources;
  setFilter(filter: CalendarFilter): void;
  /** Undefined returns to the current month. */
  showMonth(month: CalendarMonth | undefined): void;
  selectDate(date: CalendarDate | undefined): void;
  /** Selects the entry's date, under a filter that includes the entry. */
  revealEntry(key: string): void;
};

export function useCalendarView(today: CalendarDate): CalendarViewState {
  const schedule = useAppSelector(selectSchedule);
  const favoriteMarkets = useAppSelector(selectFavoriteMarkets);
  const timeZone = useAppSelector(selectTimeZone);
  const [filter, setFilter] = useState<CalendarFilter>({ kind: 'favorites' });
  const [selection, setSelection] = useState<Selection>({});
  const month = selection.month ?? getMonthOfDate(today);
  const sources = useMemo(
    () => getCalendarSources(schedule, filter, favoriteMarkets),
    [schedule, filter, favoriteMarkets],
  );
  const entries = useMemo(
    () =>
      listCalendarEntries(
        { schedule, sources, timeZone },
        getFirstDate(month),
        getLastDate(month),
      ),
    [schedule, sources, timeZone, month],
  );

  function revealEntry(key: string): void {
    const entry = findCalendarEntry(schedule, key, timeZone);
    if (!entry) {
      setSelection({});
      return;
    }
    const market = entry.kind === 'holiday' && entry.holidayEntry.market;
    setFilter(
      market && !favoriteMarkets.includes(market)
        ? { kind: 'exchange', exchangeId: market.exchange.id }
        : { kind: 'favorites' },
    );
    setSelection({
      month: getMonthOfDate(entry.date),
      selectedDate: entry.date,
      highlightedKey: entry.key,
    });
  }

  return {
    ...selection,
    month,
    filter,
    entries,
    unpublishedSources: getUnpublishedSources(sources, month),
    setFilter,
    showMonth: nextMonth => setSelection({ month: nextMonth }),
    selectDate: selectedDate => setSelection({ month, selectedDate }),
    revealEntry,
  };
}
