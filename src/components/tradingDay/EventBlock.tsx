import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Touchable } from '../common/Touchable';

type Props = {
  label: string;
  color: ColorName;
  frame: { top: number; left: number; width: number; height: number };
  onPress(): void;
  children: ReactNode;
};

/** An overlap or a marker. Its solid top edge stands for its time. */
export function EventBlock({
  label,
  color,
  frame,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = {
    borderColor: colors[color],
    backgroundColor: applyOpacity(colors[color]),
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      hitSlop={1}
      style={[styles.button, frame]}
    >
      <View style={styles.base}>
        <View style={[styles.fill, tint]}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: { position: 'absolute', paddingHorizontal: 2, paddingBottom: 1 },
  base: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.chip,
    borderBottomRightRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
  },
}));
