import type { SharedValue } from 'react-native-reanimated';
import type { TimeScale } from '../../domain/timeline/layoutTimeline';

/** In points at a font scale of 1. The whole grid grows with the font scale. */
export const GRID = {
  hourHeight: 44,
  markerHeight: 46,
  /** The five fixed lanes and three markets fit a 390-point screen. */
  minLaneWidth: 43,
  lineHeight: 13,
  axisWidth24h: 46,
  axisWidth12h: 60,
  maxFontScale: 2,
} as const;

/** What a lane needs in order to draw itself. Sizes include the font scale. */
export type GridMetrics = TimeScale & {
  height: number;
  laneWidth: number;
  markerHeight: number;
  lineHeight: number;
  /** A 12-hour time wraps onto a second line. */
  timeHeight: number;
  viewportHeight: number;
  /** The top of the viewport, measured from the start of the day. */
  scrollY: SharedValue<number>;
};
