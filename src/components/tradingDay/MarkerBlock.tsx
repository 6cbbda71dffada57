import type { ReactElement } from 'react';
import type { PositionedMarker } from '../../domain/timeline/layoutTimeline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenTimelineSource } from '../../hooks/useOpenTimelineSource';
import { Icon } from '../common/Icon';
import { describeMarker } from './describeTimeline';
import { EVENT_APPEARANCES } from './eventAppearances';
import { EventBlock } from './EventBlock';
import type { GridMetrics } from './gridMetrics';
import { LaneText } from './LaneText';

type Props = { positioned: PositionedMarker; metrics: GridMetrics };

export function MarkerBlock({
  positioned: { marker, top, columnIndex },
  metrics: { laneWidth, markerHeight, lineHeight },
}: Props): ReactElement {
  const localizer = useLocalizer();
  const openSource = useOpenTimelineSource();
  const { title, label } = describeMarker(localizer, marker);
  const { icon, color } = EVENT_APPEARANCES[marker.kind];
  const isEstimate =
    marker.kind === 'decision' && !marker.decision.centralBank.hasFixedTime;
  const time = localizer.formatTime(marker.atMs);
  return (
    <EventBlock
      label={label}
      color={color}
      frame={{
        top,
        left: columnIndex * laneWidth,
        width: laneWidth,
        height: markerHeight,
      }}
      onPress={() => openSource(marker)}
    >
      {title === undefined ? (
        <Icon icon={icon} color={color} size={lineHeight} />
      ) : (
        <LaneText text={title} color={color} />
      )}
      <LaneText text={isEstimate ? `~${time}` : time} color={color} canWrap />
    </EventBlock>
  );
}
