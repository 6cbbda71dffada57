import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUpcomingOverlap } from '../../domain/schedule/overlaps';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { DetailSheetId } from '../../navigation/types';
import { selectSchedule } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import {
  describeFundingCountdown,
  describeFuturesCountdown,
  describeOverlapCountdown,
} from './describeCountdowns';
import { DetailSheets } from './DetailSheets';
import { OverviewCard } from './OverviewCard';

/** Countdowns for futures, the forex overlap and funding, with their sheets. */
export function OverviewCards(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const schedule = useAppSelector(selectSchedule);
  const nowMs = useCurrentMinuteMs();
  const [openSheetId, setOpenSheetId] = useState<DetailSheetId>();
  const overlap = getUpcomingOverlap(nowMs);
  return (
    <View>
      <View style={styles.cards}>
        <OverviewCard
          title={t('futures.title')}
          countdown={describeFuturesCountdown(localizer, schedule, nowMs)}
          onPress={() => setOpenSheetId('futures')}
        />
        <OverviewCard
          title={t(`overlaps.shortNames.${overlap.id}`)}
          countdown={describeOverlapCountdown(localizer, overlap, nowMs)}
          onPress={() => setOpenSheetId('overlaps')}
        />
        <OverviewCard
          title={t('funding.title')}
          countdown={describeFundingCountdown(localizer, schedule, nowMs)}
          onPress={() => setOpenSheetId('funding')}
        />
      </View>
      <DetailSheets
        openSheetId={openSheetId}
        onClose={() => setOpenSheetId(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
