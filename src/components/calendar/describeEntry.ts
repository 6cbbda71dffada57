import type { CalendarEntry } from '../../domain/calendar/calendarEntries';
import type { Localizer } from '../../i18n/createLocalizer';
import {
  describeHolidayHours,
  qualifyDecisionTime,
} from '../../i18n/describeCalendarEvent';
import type { ColorName } from '../../theme/theme';

type EntryText = { title: string; source: string; detail: string };

export function describeEntry(
  localizer: Localizer,
  entry: CalendarEntry,
): EntryText {
  const { t, formatTime, getHolidayName } = localizer;
  if (entry.kind === 'decision') {
    const { decision } = entry;
    return {
      title: t(`banks.${decision.centralBank.bank}`),
      source: t('calendar.decision'),
      detail: qualifyDecisionTime(
        localizer,
        decision,
        formatTime(decision.atMs),
      ),
    };
  }
  const { holidayEntry } = entry;
  return {
    title: getHolidayName(holidayEntry.holiday.name),
    source: holidayEntry.market.exchange.code,
    detail: describeHolidayHours(localizer, holidayEntry),
  };
}

/** Sets decisions and changed hours apart from full closures. */
export function getEntryColor(entry: CalendarEntry): ColorName {
  if (entry.kind === 'decision') {
    return 'danger';
  }
  return entry.holidayEntry.kind === 'closed' ? 'textSecondary' : 'lunch';
}
