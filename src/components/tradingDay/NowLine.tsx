import type { ReactElement } from 'react';
import { View } from 'react-native';
import { containsInstant } from '../../domain/time/instantRange';
import { getOffsetY } from '../../domain/timeline/layoutTimeline';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { GridMetrics } from './gridMetrics';

type Props = { axisWidth: number; metrics: GridMetrics };

const LABEL_MARGIN = 3;

/** The current time, and the part of its line that lies over the lanes. */
export function NowLine({ axisWidth, metrics }: Props): ReactElement | null {
  const { t, formatTime } = useLocalizer();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();
  if (!containsInstant(metrics.range, nowMs)) {
    return null;
  }
  const time = formatTime(nowMs);
  const height = metrics.hourHeight;
  return (
    <View
      style={[
        styles.row,
        { top: getOffsetY(metrics, nowMs) - height / 2, height },
      ]}
    >
      <View
        accessible
        role="timer"
        aria-label={t('tradingDay.now', { time })}
        style={[styles.label, { minWidth: axisWidth - 2 * LABEL_MARGIN }]}
      >
        <AppText
          variant="label"
          color="background"
          align="center"
          isTabular
          style={styles.time}
        >
          {time}
        </AppText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    position: 'absolute',
    left: LABEL_MARGIN,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    padding: 2,
    borderRadius: radius.chip,
    backgroundColor: colors.textPrimary,
  },
  time: { fontWeight: '600' },
  // Translucent, so that the text it crosses stays legible.
  line: {
    flex: 1,
    height: 1,
    backgroundColor: applyOpacity(colors.textPrimary, 0.3),
  },
}));
