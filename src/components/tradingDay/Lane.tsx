import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getZonedDate } from '../../domain/time/zonedTime';
import type { LaneLayout } from '../../domain/timeline/layoutTimeline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenTimelineSource } from '../../hooks/useOpenTimelineSource';
import { Touchable } from '../common/Touchable';
import { describeSessionLane } from './describeTimeline';
import type { GridMetrics } from './gridMetrics';
import { MarkerBlock } from './MarkerBlock';
import { OverlapBlock } from './OverlapBlock';
import { SessionBar } from './SessionBar';

type Props = { layout: LaneLayout; metrics: GridMetrics };

export function Lane({
  layout: { lane, columnCount, markers },
  metrics,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const openSource = useOpenTimelineSource();
  const size = {
    width: columnCount * metrics.laneWidth,
    height: metrics.height,
  };

  if (lane.kind === 'market' || lane.kind === 'futures') {
    const date = getZonedDate(metrics.range.startMs, localizer.timeZone);
    // One control for the lane: a ten-minute auction is too small for a thumb.
    return (
      <Touchable
        label={describeSessionLane(localizer, lane, date)}
        onPress={() => openSource(lane)}
        style={size}
      >
        {lane.bars.map((bar, index) => (
          <SessionBar key={index} bar={bar} lane={lane} metrics={metrics} />
        ))}
      </Touchable>
    );
  }
  return (
    <View style={size}>
      {lane.kind === 'overlaps' &&
        lane.overlaps.map(overlap => (
          <OverlapBlock
            key={overlap.startMs}
            overlap={overlap}
            metrics={metrics}
          />
        ))}
      {markers.map(positioned => (
        <MarkerBlock
          key={positioned.marker.key}
          positioned={positioned}
          metrics={metrics}
        />
      ))}
    </View>
  );
}
