import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { CalendarFilterChips } from '../../components/calendar/CalendarFilterChips';
import { MonthEntries } from '../../components/calendar/MonthEntries';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthHeader } from '../../components/calendar/MonthHeader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { NotificationBanner } from '../../components/notifications/NotificationBanner';
import { getMonthOfDate } from '../../domain/calendar/calendarMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCalendarView } from '../../hooks/useCalendarView';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useToday } from '../../hooks/useToday';
import type { TabParams } from '../../navigation/types';
import { selectSettings } from '../../store/selectors';
import { spacing } from '../../theme/tokens';

type Props = BottomTabScreenProps<TabParams, 'Calendar'>;

export function CalendarScreen({ navigation, route }: Props): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const view = useCalendarView(today);
  const { cbAlerts, reminders } = useAppSelector(selectSettings);
  const hasReminder = cbAlerts || Object.values(reminders).includes(true);

  const entryKey = route.params?.entryKey;
  const revealEntry = useEffectEvent(view.revealEntry);
  useEffect(() => {
    if (entryKey) {
      revealEntry(entryKey);
      // Clearing the parameter lets the same link work a second time.
      navigation.setParams({ entryKey: undefined });
    }
  }, [entryKey, navigation]);

  // The revealed entry is listed below the grid, which can fill a small screen.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (view.highlightedKey) {
      const frame = requestAnimationFrame(() =>
        scrollViewRef.current?.scrollToEnd(),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [view.highlightedKey]);

  const todayButton = view.month !== getMonthOfDate(today) && (
    <Button
      variant="secondary"
      isCompact
      label={t('time.today')}
      onPress={() => view.showMonth(undefined)}
    />
  );
  return (
    <ScreenLayout
      scrollViewRef={scrollViewRef}
      header={
        <>
          <ScreenHeader
            title={t('tabs.calendar')}
            subtitle={t('calendar.subtitle')}
            trailing={todayButton}
          />
          <View style={styles.filters}>
            <CalendarFilterChips
              filter={view.filter}
              onChange={view.setFilter}
            />
          </View>
        </>
      }
    >
      {hasReminder && <NotificationBanner />}
      <Card>
        <MonthHeader month={view.month} onChange={view.showMonth} />
        <MonthGrid
          month={view.month}
          entries={view.entries}
          today={today}
          selectedDate={view.selectedDate}
          onSelect={view.selectDate}
        />
      </Card>
      <MonthEntries view={view} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: 6,
  },
});
