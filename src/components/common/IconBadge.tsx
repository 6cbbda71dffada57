import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

/** An icon on a tinted circle. */
export function IconBadge({
  icon,
  color = 'accent',
  size = 34,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(colors[color]),
        },
      ]}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
