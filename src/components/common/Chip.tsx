import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { layout, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** For a screen reader, where `label` is too short to stand alone. */
  spokenLabel?: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for an independent one. */
  role?: 'radio' | 'checkbox';
  shape?: 'pill' | 'box';
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  spokenLabel = label,
  isSelected,
  onPress,
  role = 'radio',
  shape = 'pill',
  leading,
  trailing,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={shape === 'pill' ? { top: 5, bottom: 5 } : undefined}
      style={[styles.chip, styles[shape], isSelected && styles.selected, style]}
    >
      {leading}
      <AppText
        variant="bodyMedium"
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: {
    minHeight: 34,
    minWidth: layout.touchTarget,
    borderRadius: radius.round,
  },
  box: { minHeight: layout.touchTarget, borderRadius: radius.input },
  selected: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent),
  },
  label: { flexShrink: 1, fontSize: 13 },
}));
