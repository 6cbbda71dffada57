import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarEntry } from '../../domain/calendar/calendarEntries';
import { getDayOfMonth } from '../../domain/calendar/calendarMonth';
import {
  getIsoWeekday,
  WEEKDAYS,
  type CalendarDate,
} from '../../domain/time/calendarDate';
import { useLocalizer } from '../../hooks/useLocalizer';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { layout, radius } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Dot } from '../common/Dot';
import { Touchable } from '../common/Touchable';
import { getEntryColor } from './describeEntry';

type Props = {
  date: CalendarDate;
  entries: CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
};

export function DayCell({
  date,
  entries,
  isToday,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t, formatDate } = useLocalizer();
  const styles = useStyles();
  const dateText = isToday
    ? `${t('time.today')}, ${formatDate(date)}`
    : formatDate(date);
  const isWeekday = WEEKDAYS.includes(getIsoWeekday(date));
  const plainColor = isWeekday ? 'textPrimary' : 'textSecondary';
  const dotColors = [...new Set(entries.map(getEntryColor))];
  return (
    <Touchable
      role="checkbox"
      label={t('calendar.day', { date: dateText, count: entries.length })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="bodyMedium"
        color={isToday || isSelected ? 'accent' : plainColor}
        isTabular
        maxFontSizeMultiplier={1.6}
      >
        {getDayOfMonth(date)}
      </AppText>
      <View style={styles.dots}>
        {dotColors.map(color => (
          <Dot key={color} color={color} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  today: { backgroundColor: applyOpacity(colors.accent) },
  selected: { borderColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
}));
