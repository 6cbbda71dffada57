import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const CONTENT_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  plain: 'textSecondary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <AppText
        variant={isCompact ? 'bodyMedium' : 'emphasis'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: 36, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: applyOpacity(colors.danger) },
  plain: {},
  label: { flexShrink: 1 },
}));
