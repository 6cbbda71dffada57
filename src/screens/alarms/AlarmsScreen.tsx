import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionExpiredBanner } from '../../components/account/SessionExpiredBanner';
import { AlarmsHeader } from '../../components/alarms/AlarmsHeader';
import { FreeLimitCard } from '../../components/alarms/FreeLimitCard';
import { NoAlarmsState } from '../../components/alarms/NoAlarmsState';
import { PowerManagerCard } from '../../components/alarms/PowerManagerCard';
import { QueueCard } from '../../components/alarms/QueueCard';
import { SwipeableAlarmCard } from '../../components/alarms/SwipeableAlarmCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { NotificationBanner } from '../../components/notifications/NotificationBanner';
import { useAlarmSummaries } from '../../hooks/useAlarmSummaries';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useSwipedAlarm } from '../../hooks/useSwipedAlarm';
import { spacing } from '../../theme/tokens';

export function AlarmsScreen(): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const summaries = useAlarmSummaries(nowMs);
  const { swipedAlarmId, setSwiped } = useSwipedAlarm();
  const header = <AlarmsHeader summaries={summaries} nowMs={nowMs} />;

  if (summaries.length === 0) {
    return (
      <ScreenLayout header={header}>
        <SessionExpiredBanner />
        <NoAlarmsState nowMs={nowMs} />
      </ScreenLayout>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <QueueCard nowMs={nowMs} />
      <FreeLimitCard summaries={summaries} />
      <PowerManagerCard />
    </View>
  );

  return (
    <ScreenLayout header={header} hasOwnScroll>
      <View style={styles.body}>
        <NotificationBanner />
        <SessionExpiredBanner />
        <FlashList
          data={summaries}
          keyExtractor={({ alarm }) => alarm.id}
          // The key resets the swipe when FlashList recycles a row.
          renderItem={({ item }) => (
            <SwipeableAlarmCard
              key={item.alarm.id}
              summary={item}
              isSwiped={item.alarm.id === swipedAlarmId}
              onSwipeChange={isSwiped => setSwiped(item.alarm.id, isSwiped)}
              nowMs={nowMs}
            />
          )}
          ListFooterComponent={footer}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 10, paddingHorizontal: spacing.lg },
  footer: { gap: 10, paddingBottom: spacing.xl },
});
