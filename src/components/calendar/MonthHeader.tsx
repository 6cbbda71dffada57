import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasEarlierMonth } from '../../domain/calendar/calendarFilter';
import {
  addMonths,
  getFirstDate,
  type CalendarMonth,
} from '../../domain/calendar/calendarMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectSchedule } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';

type Props = { month: CalendarMonth; onChange(month: CalendarMonth): void };

export function MonthHeader({ month, onChange }: Props): ReactElement {
  const { t, formatDate } = useLocalizer();
  const schedule = useAppSelector(selectSchedule);
  const title = formatDate(getFirstDate(month), 'monthYear');
  useChangeAnnouncement(title);
  return (
    <View style={styles.header}>
      <RoundButton
        icon={ChevronLeft}
        variant="plain"
        label={t('calendar.previousMonth')}
        disabled={!hasEarlierMonth(schedule, month)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText
        role="heading"

        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <RoundButton
        icon={ChevronRight}
        variant="plain"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
