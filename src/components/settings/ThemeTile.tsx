import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { Theme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Props = {
  theme: Theme;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
};

/** Above this font scale, four names do not fit in a row. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

/** A sample of `theme`, drawn in its own colors. */
export function ThemeTile({
  theme,
  isSelected,
  isLocked,
  onPress,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { Gradient } = useServices().views;
  const { fontScale } = useWindowDimensions();
  const { colors } = theme;
  const name = t(`settings.themes.${theme.name}`);
  return (
    <Touchable
      role="radio"
      label={isLocked ? t('settings.lockedTheme', { theme: name }) : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideTile,
      ]}
    >
      <View
        aria-hidden
        style={[
          styles.sample,
          isSelected && styles.selectedSample,
          { borderColor: isSelected ? colors.accent : colors.border },
        ]}
      >
        <Gradient
          direction="down"
          startColor={colors.backgroundGradientStart}
          endColor={colors.background}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.accent, { backgroundColor: colors.accent }]}>
          {isSelected && <Check color={colors.onAccent} size={14} />}
          {isLocked && <Lock color={colors.onAccent} size={12} />}
        </View>
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '25%', gap: 6, paddingHorizontal: spacing.xs },
  wideTile: { width: '50%' },
  sample: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
  },
  selectedSample: { borderWidth: 2 },
  accent: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
