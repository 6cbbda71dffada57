import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

type Props = { color: ColorName };

export function Dot({ color }: Props): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
