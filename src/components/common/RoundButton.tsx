import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'outlined' | 'selected' | 'primary' | 'plain';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  icon: LucideIcon;
  variant?: Variant;
  isFilled?: boolean;
};

const ICON_COLORS: Record<Variant, ColorName> = {
  outlined: 'textPrimary',
  selected: 'accent',
  primary: 'onAccent',
  plain: 'textSecondary',
};

export function RoundButton({
  icon,
  variant = 'outlined',
  isFilled,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      hitSlop={spacing.xs}
      {...touchableProps}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'primary' ? 20 : 18}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent),
  },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
