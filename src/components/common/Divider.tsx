import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(colors => ({
  divider: {
    height: 1,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
}));
