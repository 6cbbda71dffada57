import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { layout } from '../../theme/tokens';

/** The theme's gradient, at the top of a parent filled with `background`. */
export function ScreenBackground(): ReactElement {
  const { Gradient } = useServices().views;
  const { colors } = useTheme();
  return (
    <Gradient
      direction="down"
      startColor={colors.backgroundGradientStart}
      endColor={colors.background}
      style={styles.gradient}
    />
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: layout.gradientHeight,
  },
});
