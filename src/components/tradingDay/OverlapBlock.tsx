import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Overlap } from '../../domain/schedule/overlaps';
import { getBarFrame } from '../../domain/timeline/layoutTimeline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenTimelineSource } from '../../hooks/useOpenTimelineSource';
import { EVENT_APPEARANCES } from './eventAppearances';
import { EventBlock } from './EventBlock';
import type { GridMetrics } from './gridMetrics';
import { LaneText } from './LaneText';

type Props = { overlap: Overlap; metrics: GridMetrics };

export function OverlapBlock({ overlap, metrics }: Props): ReactElement {
  const { t, formatTime, formatTimeRange } = useLocalizer();
  const openSource = useOpenTimelineSource();
  const { color } = EVENT_APPEARANCES.overlap;
  const { top, height, hasStart, hasEnd } = getBarFrame(metrics, overlap);
  // The name takes two lines; the times get the room that remains.
  const timeCapacity = Math.floor(
    (height - 2 * metrics.lineHeight) / metrics.timeHeight,
  );
  return (
    <EventBlock
      label={t('tradingDay.items.overlap', {
        overlap: t(`overlapNames.${overlap.id}`),
        time: formatTimeRange(overlap),
      })}
      color={color}
      frame={{ top, left: 0, width: metrics.laneWidth, height }}
      onPress={() => openSource({ kind: 'overlap' })}
    >
      {hasStart && timeCapacity > 0 && (
        <LaneText text={formatTime(overlap.startMs)} color={color} canWrap />
      )}
      <View style={styles.name}>
        <LaneText
          text={t(`tradingDay.overlapCodes.${overlap.id}`)}
          color="textPrimary"
          canWrap
        />
      </View>
      {hasEnd && timeCapacity > 1 && (
        <LaneText text={formatTime(overlap.endMs)} color={color} canWrap />
      )}
    </EventBlock>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: 3 },
});
