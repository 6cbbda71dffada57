import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { containsInstant } from '../../domain/time/instantRange';
import { MINUTE_MS } from '../../domain/time/units';
import { getOffsetY } from '../../domain/timeline/layoutTimeline';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import type { GridMetrics } from './gridMetrics';

type Props = { hourStartsMs: number[]; width: number; metrics: GridMetrics };

/** Within this distance the now line's label would cover an hour's label. */
const LABEL_CLEARANCE_MS = 20 * MINUTE_MS;

/** The hour labels, and the lines of the hours and of now behind the lanes. */
export function HourAxis({
  hourStartsMs,
  width,
  metrics,
}: Props): ReactElement {
  const { formatTime } = useLocalizer();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();
  const { range, hourHeight } = metrics;
  const isToday = containsInstant(range, nowMs);
  const isCoveredByNow = (hourMs: number): boolean =>
    isToday && Math.abs(hourMs - nowMs) < LABEL_CLEARANCE_MS;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {[...hourStartsMs, range.endMs].map(hourMs => (
        <View
          key={hourMs}
          style={[
            styles.hour,
            {
              top: getOffsetY(metrics, hourMs) - hourHeight / 2,
              height: hourHeight,
            },
          ]}
        >
          <AppText
            variant="label"
            color="textSecondary"
            align="center"
            isTabular
            style={{ width }}
          >
            {isCoveredByNow(hourMs) ? '' : formatTime(hourMs)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
      {isToday && (
        <View
          style={[
            styles.nowLine,
            { top: getOffsetY(metrics, nowMs) - 1, left: width / 2 },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  nowLine: {
    position: 'absolute',
    right: 0,
    height: 2,
    backgroundColor: colors.textPrimary,
  },
}));
