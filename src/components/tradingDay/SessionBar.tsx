import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBarFrame } from '../../domain/timeline/layoutTimeline';
import type { SessionLane, TimelineBar } from '../../domain/timeline/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { BarCaption, MIN_CAPTION_LINES } from './BarCaption';
import { getBarCaption } from './describeTimeline';
import type { GridMetrics } from './gridMetrics';
import { LaneText } from './LaneText';

type Props = { bar: TimelineBar; lane: SessionLane; metrics: GridMetrics };

const PADDING = 4;
const TINT_OPACITY = 0.28;

const TEXT_COLORS = {
  open: 'background',
  pre: 'textPrimary',
  lunch: 'textPrimary',
  after: 'textPrimary',
  futures: 'textPrimary',
  closed: 'textSecondary',
} as const satisfies Record<string, ColorName>;

export function SessionBar({ bar, lane, metrics }: Props): ReactElement {
  const localizer = useLocalizer();
  const styles = useStyles();
  const { top, height, hasStart, hasEnd } = getBarFrame(metrics, bar);
  const { status } = bar;
  const variant =
    lane.kind === 'futures' && status === 'open' ? 'futures' : status;
  const color = TEXT_COLORS[variant];
  const caption = getBarCaption(localizer, lane, bar);

  // Where two sessions meet, only one of them shows the time.
  const timeCapacity = Math.floor((height - PADDING) / metrics.timeHeight);
  const showsStart =
    hasStart && (status === 'open' || status === 'pre') && timeCapacity > 0;
  const showsEnd =
    hasEnd &&
    (status === 'open' || status === 'after') &&
    timeCapacity > (showsStart ? 1 : 0);
  const startHeight = PADDING + (showsStart ? metrics.timeHeight : 0);
  const endHeight = PADDING + (showsEnd ? metrics.timeHeight : 0);
  const captionHeight = height - startHeight - endHeight;

  function renderTime(instantMs: number): ReactElement {
    const text = localizer.formatTime(instantMs);
    return <LaneText text={text} color={color} canWrap />;
  }

  function renderCaption(): ReactElement {
    if (captionHeight >= MIN_CAPTION_LINES * metrics.lineHeight) {
      return (
        <BarCaption
          text={caption}
          color={color}
          top={top + startHeight}
          height={captionHeight}
          metrics={metrics}
        />
      );
    }
    return (
      <View style={styles.spacer}>
        {status === 'lunch' && captionHeight >= metrics.lineHeight && (
          <LaneText text={caption} color={color} />
        )}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.frame,
        hasStart && styles.roundedStart,
        hasEnd && styles.roundedEnd,
        // The point that is left out separates adjacent sessions.
        { top, height: height - 1 },
      ]}
    >
      <View
        style={[
          styles.fill,
          styles[variant],
          hasStart && styles.roundedStart,
          hasEnd && styles.roundedEnd,
        ]}
      >
        {showsStart && renderTime(bar.startMs)}
        {renderCaption()}
        {showsEnd && renderTime(bar.endMs)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // Opaque, so that the hour lines do not show through a tint.
  frame: {
    position: 'absolute',
    left: 2,
    right: 2,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  roundedStart: {
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
  },
  roundedEnd: {
    borderBottomLeftRadius: radius.chip,
    borderBottomRightRadius: radius.chip,
  },
  fill: { flex: 1, paddingVertical: PADDING - 1 },
  spacer: { flex: 1, justifyContent: 'center' },
  open: { backgroundColor: colors.open },
  pre: { backgroundColor: applyOpacity(colors.pre, TINT_OPACITY) },
  lunch: { backgroundColor: applyOpacity(colors.lunch, TINT_OPACITY) },
  after: { backgroundColor: applyOpacity(colors.after, TINT_OPACITY) },
  futures: { backgroundColor: applyOpacity(colors.closed, TINT_OPACITY) },
  closed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.closed, 0.45),
  },
}));
