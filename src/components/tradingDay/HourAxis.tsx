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

/** The hour labels, and their lines behind the lanes. */
export function HourAxis({
  hourStartsMs,
  width,
  metrics,
}: Props): ReactElement {
  const { formatTime } = useLocalizer();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();
  const { range, hourHeight } = metrics;
  const isCoveredByNow = (hourMs: number): boolean =>
    containsInstant(range, nowMs) &&
    Math.abs(hourMs - nowMs) < LABEL_CLEARANCE_MS;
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
}));
