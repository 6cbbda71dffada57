import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAlarmDraft } from '../../domain/alarms/alarmDraft';
import { previewNextOccurrence } from '../../domain/alarms/summarizeAlarms';
import type { AlarmDraft } from '../../domain/alarms/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenNewAlarm } from '../../hooks/useOpenNewAlarm';
import { describeAlarm } from '../../i18n/describeAlarm';
import {
  selectFavoriteMarkets,
  selectPinnedMarket,
  selectSchedule,
} from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

type Props = { nowMs: number };

export function NoAlarmsState({ nowMs }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const openNewAlarm = useOpenNewAlarm();
  const schedule = useAppSelector(selectSchedule);
  const pinnedMarket = useAppSelector(selectPinnedMarket);
  const otherMarket =
    useAppSelector(selectFavoriteMarkets).find(
      market => market !== pinnedMarket,
    ) ?? pinnedMarket;
  const suggestions: AlarmDraft[] = [
    createAlarmDraft(pinnedMarket.exchange.id),
    {
      ...createAlarmDraft(otherMarket.exchange.id),
      event: 'close',
      offsetMin: 15,
    },
  ];

  return (
    <View style={styles.container}>
      <EmptyState
        icon={AlarmClock}
        title={t('alarms.emptyTitle')}
        body={t('alarms.emptyBody')}
      >
        <Button
          icon={Plus}
          label={t('alarms.add')}
          onPress={() => openNewAlarm()}
        />
      </EmptyState>
      <SectionHeader title={t('alarms.suggestions')} />
      <RowGroup>
        {suggestions.map(draft => {
          const market = schedule.markets.get(draft.exchangeId);
          const occurrence = previewNextOccurrence(schedule, draft, nowMs);
          return (
            <ListRow
              key={draft.event}
              leading={<Flag country={market?.exchange.country} />}
              title={describeAlarm(localizer, draft, market)}
              subtitle={
                occurrence &&
                t('time.yourTime', { time: formatTime(occurrence.fireAtMs) })
              }
              trailing={<Icon icon={CirclePlus} color="accent" size={20} />}
              onPress={() => openNewAlarm(draft)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingTop: spacing.xl },
});
