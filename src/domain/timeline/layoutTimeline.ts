import { containsInstant, type InstantRange } from '../time/instantRange';
import { HOUR_MS } from '../time/units';
import type { Timeline, TimelineLane, TimelineMarker } from './types';

/** Maps the instants of `range` to points. */
export type TimeScale = { range: InstantRange; hourHeight: number };

export type BarFrame = {
  top: number;
  height: number;
  /** False when the interval continues from the day before. */
  hasStart: boolean;
  /** False when the interval continues into the next day. */
  hasEnd: boolean;
};

export type PositionedMarker = {
  marker: TimelineMarker;
  top: number;
  columnIndex: number;
};

export type LaneLayout = {
  key: string;
  lane: TimelineLane;
  /** More than 1 only when markers overflow their stack. */
  columnCount: number;
  markers: PositionedMarker[];
};

export type TimelineLayout = {
  lanes: LaneLayout[];
  /** Exceeds the day's own height when a marker hangs past midnight. */
  height: number;
};

/** A deeper stack would draw a marker hours away from its time. */
const MAX_STACK_DEPTH = 3;

export function getOffsetY(scale: TimeScale, instantMs: number): number {
  return ((instantMs - scale.range.startMs) / HOUR_MS) * scale.hourHeight;
}

/** Puts `nowMs` a third of the way down the viewport; another day starts at 0. */
export function getInitialScrollY(
  scale: TimeScale,
  nowMs: number,
  viewportHeight: number,
): number {
  return containsInstant(scale.range, nowMs)
    ? Math.max(0, getOffsetY(scale, nowMs) - viewportHeight / 3)
    : 0;
}

/** The first market lane that is open at `nowMs`, or else the first lane. */
export function getInitialLaneIndex(
  lanes: TimelineLane[],
  nowMs: number,
): number {
  const index = lanes.findIndex(
    lane =>
      lane.kind === 'market' &&
      lane.bars.some(
        bar => bar.status === 'open' && containsInstant(bar, nowMs),
      ),
  );
  return Math.max(0, index);
}

/** The part of `interval` that lies within `scale.range`. */
export function getBarFrame(
  scale: TimeScale,
  interval: InstantRange,
): BarFrame {
  const { startMs, endMs } = scale.range;
  const top = getOffsetY(scale, Math.max(interval.startMs, startMs));
  return {
    top,
    height: getOffsetY(scale, Math.min(interval.endMs, endMs)) - top,
    hasStart: interval.startMs >= startMs,
    hasEnd: interval.endMs <= endMs,
  };
}

/**
 * Moves each marker below the one it collides with, or into the next column
 * when that stack is full. `markers` must be in order.
 */
export function stackMarkers(
  scale: TimeScale,
  markers: TimelineMarker[],
  markerHeight: number,
): PositionedMarker[] {
  const columnBottoms: number[] = [];
  return markers.map(marker => {
    const exactTop = getOffsetY(scale, marker.atMs);
    const maxTop = exactTop + (MAX_STACK_DEPTH - 1) * markerHeight;
    const freeIndex = columnBottoms.findIndex(
      bottom => Math.round(bottom - maxTop) <= 0,
    );
    const columnIndex = freeIndex === -1 ? columnBottoms.length : freeIndex;
    const top = Math.max(exactTop, columnBottoms[columnIndex] ?? 0);
    columnBottoms[columnIndex] = top + markerHeight;
    return { marker, top, columnIndex };
  });
}

/**
 * Columns share `availableWidth` if they fit. Otherwise the last visible one is
 * cut in half, which shows that the lanes scroll.
 */
export function getLaneWidth(
  availableWidth: number,
  columnCount: number,
  minWidth: number,
): number {
  const capacity = availableWidth / minWidth;
  const visibleCount =
    columnCount <= capacity
      ? columnCount
      : Math.max(1, Math.round(capacity) - 0.5);
  return Math.max(minWidth, Math.floor(availableWidth / visibleCount));
}

export function layoutTimeline(
  { range, lanes }: Timeline,
  hourHeight: number,
  markerHeight: number,
): TimelineLayout {
  const scale = { range, hourHeight };
  const laneLayouts = lanes.map((lane): LaneLayout => {
    const markers =
      'markers' in lane ? stackMarkers(scale, lane.markers, markerHeight) : [];
    return {
      key: lane.kind === 'market' ? lane.market.exchange.id : lane.kind,
      lane,
      columnCount: Math.max(0, ...markers.map(item => item.columnIndex)) + 1,
      markers,
    };
  });
  const markerBottoms = laneLayouts.flatMap(({ markers }) =>
    markers.map(({ top }) => top + markerHeight),
  );
  return {
    lanes: laneLayouts,
    height: Math.max(getOffsetY(scale, range.endMs), ...markerBottoms),
  };
}
