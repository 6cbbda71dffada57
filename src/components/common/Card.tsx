import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

export type CardProps = ViewProps & {
  /** Draws the border in the accent color. */
  isHighlighted?: boolean;
};

export function Card({
  isHighlighted,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: applyOpacity(colors.accent, 0.45) },
}));
