import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Dot } from './Dot';

type Props = { label: string; color: ColorName; hasDot?: boolean };

/** A short word on a tint of its color. */
export function TintedLabel({ label, color, hasDot }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tag, { backgroundColor: applyOpacity(colors[color]) }]}
    >
      {hasDot && <Dot color={color} />}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
