import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProgress, type InstantRange } from '../../domain/time/instantRange';
import { useClockValue } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

type Props = {
  /** The bar is empty without one. */
  range?: InstantRange;
  color: ColorName;
};

export function ProgressBar({ range, color }: Props): ReactElement {
  const { Gradient } = useServices().views;
  const { colors } = useTheme();
  const styles = useStyles();
  // Tenths of a percent are finer than a point, and change far less than ticks.
  const percent = useClockValue(nowMs =>
    range ? Math.round(getProgress(range, nowMs) * 1000) / 10 : 0,
  );
  return (
    <View style={styles.track}>
      {range && (
        <View style={[styles.fill, { width: `${percent}%` }]}>
          <Gradient
            direction="right"
            startColor={applyOpacity(colors[color], 0.6)}
            endColor={colors[color]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: 4,
    minWidth: 4,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
}));
