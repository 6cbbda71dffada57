import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
} from 'react-native';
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

function getLineHeight(
  variant: TextVariant,
  maxScale: number,
  textProps: TextProps,
): number | undefined {
  // With a fixed line height, iOS can shrink such text to 4 points.
  if (textProps.adjustsFontSizeToFit && Platform.OS === 'ios') {
    return undefined;
  }
  // Android scales the line height past `maxFontSizeMultiplier`.
  const isScaledByAndroid =
    Platform.OS === 'android' && textProps.allowFontScaling !== false;
  const correction = isScaledByAndroid
    ? Math.min(1, maxScale / PixelRatio.getFontScale())
    : 1;
  return typography[variant].lineHeight * correction;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale =
    textProps.maxFontSizeMultiplier ?? (variant === 'display' ? 1.3 : 2);
  const lineHeight = getLineHeight(variant, maxScale, textProps);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align, lineHeight },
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
