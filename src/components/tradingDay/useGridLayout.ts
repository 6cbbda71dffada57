import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import {
  getLaneWidth,
  layoutTimeline,
  type LaneLayout,
} from '../../domain/timeline/layoutTimeline';
import type { Timeline } from '../../domain/timeline/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { GRID, type GridMetrics } from './gridMetrics';

export type ViewportSize = { width: number; height: number };

type GridLayout = {
  lanes: LaneLayout[];
  axisWidth: number;
  metrics: GridMetrics;
};

export function useGridLayout(
  timeline: Timeline,
  viewport: ViewportSize,
  scrollY: SharedValue<number>,
): GridLayout {
  const { use24h } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const zoom = Math.min(Math.max(1, fontScale), GRID.maxFontScale);
    const hourHeight = GRID.hourHeight * zoom;
    const markerHeight = GRID.markerHeight * zoom;
    const lineHeight = GRID.lineHeight * zoom;
    const axisWidth = (use24h ? GRID.axisWidth24h : GRID.axisWidth12h) * zoom;
    const { lanes, height } = layoutTimeline(
      timeline,
      hourHeight,
      markerHeight,
    );
    const columnCount = lanes.reduce((sum, lane) => sum + lane.columnCount, 0);
    const laneWidth = getLaneWidth(
      viewport.width - axisWidth,
      columnCount,
      GRID.minLaneWidth * zoom,
    );
    return {
      lanes,
      axisWidth,
      metrics: {
        range: timeline.range,
        height,
        hourHeight,
        markerHeight,
        laneWidth,
        lineHeight,
        timeHeight: use24h ? lineHeight : 2 * lineHeight,
        viewportHeight: viewport.height,
        scrollY,
      },
    };
  }, [timeline, viewport, scrollY, fontScale, use24h]);
}
