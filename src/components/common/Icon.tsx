import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
};

/** Decorative: the text or control beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 18,
  isFilled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
