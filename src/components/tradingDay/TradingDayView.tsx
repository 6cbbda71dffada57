import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addCalendarDays } from '../../domain/time/calendarDate';
import { buildTimeline } from '../../domain/timeline/buildTimeline';
import type { TimelineInput } from '../../domain/timeline/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { selectAllMarkets, selectPlanInput } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { ScreenLayout } from '../common/ScreenLayout';
import { AllMarketsToggle } from './AllMarketsToggle';
import { ClockChangeNotice } from './ClockChangeNotice';
import { NextEventCard } from './NextEventCard';
import { TimelineGrid } from './TimelineGrid';
import { TradingDayHeader, type RelativeDay } from './TradingDayHeader';

type Props = {
  showsAllMarkets: boolean;
  onShowAllMarkets(showsAllMarkets: boolean): void;
};

/** Starts on today, scrolled to now. */
export function TradingDayView({
  showsAllMarkets,
  onShowAllMarkets,
}: Props): ReactElement {
  const { schedule, alarms, trackedMarkets, timeZone } =
    useAppSelector(selectPlanInput);
  const allMarkets = useAppSelector(selectAllMarkets);
  const today = useToday();
  const [day, setDay] = useState<RelativeDay>('today');
  const date = day === 'today' ? today : addCalendarDays(today, 1);
  const markets = showsAllMarkets ? allMarkets : trackedMarkets;
  const input = useMemo<TimelineInput>(
    () => ({ schedule, markets, alarms, timeZone }),
    [schedule, markets, alarms, timeZone],
  );
  const timeline = useMemo(() => buildTimeline(input, date), [input, date]);
  return (
    <ScreenLayout
      hasOwnScroll
      header={<TradingDayHeader date={date} day={day} onChange={setDay} />}
    >
      <View style={styles.summary}>
        <NextEventCard input={input} />
        <ClockChangeNotice dayRange={timeline.range} />
      </View>
      <TimelineGrid
        timeline={timeline}
        showsAllMarkets={showsAllMarkets}
        corner={
          <AllMarketsToggle
            isOn={showsAllMarkets}
            onChange={onShowAllMarkets}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
