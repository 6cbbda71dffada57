import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isActive?: boolean;
  isDisabled?: boolean;
};

/** A secondary action in a footer, with its icon above its label. */
export function ActionTile({
  icon,
  label,
  onPress,
  isActive,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textPrimary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.tile}
    >
      <Icon icon={icon} color={color} size={16} />
      <AppText
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
