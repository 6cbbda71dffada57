import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { typography, type TextVariant } from '../../theme/tokens';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for times and changing numbers. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
});
