import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarEntry } from '../../domain/calendar/calendarEntries';
import {
  getMonthOfDate,
  listWeeks,
  type CalendarMonth,
} from '../../domain/calendar/calendarMonth';
import { groupBy } from '../../domain/groupBy';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

type Props = {
  month: CalendarMonth;
  entries: CalendarEntry[];
  today: CalendarDate;
  selectedDate: CalendarDate | undefined;
  /** Receives undefined when the selected date is pressed again. */
  onSelect(date: CalendarDate | undefined): void;
};

export function MonthGrid({
  month,
  entries,
  today,
  selectedDate,
  onSelect,
}: Props): ReactElement {
  const { formatDate } = useLocalizer();
  const weeks = listWeeks(month);
  const entriesByDate = groupBy(entries, entry => entry.date);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.column}>
              {getMonthOfDate(date) === month && (
                <DayCell
                  date={date}
                  entries={entriesByDate.get(date) ?? []}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() =>
                    onSelect(date === selectedDate ? undefined : date)
                  }
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
