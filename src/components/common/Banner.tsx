import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { applyOpacity, type ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { layout, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

type Tone = 'danger' | 'warning' | 'info';

export type BannerAction = {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
};

type Props = {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: BannerAction;
};

const TONE_COLORS: Record<Tone, ColorName> = {
  danger: 'danger',
  warning: 'lunch',
  info: 'pre',
};

export function Banner({ tone, icon, message, action }: Props): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const color = TONE_COLORS[tone];
  return (
    // The solid layer keeps the contrast independent of the gradient behind it.
    <View
      role="alert"
      style={[styles.base, { backgroundColor: colors.surface }]}
    >
      <View
        style={[
          styles.banner,
          {
            backgroundColor: applyOpacity(colors[color]),
            borderColor: applyOpacity(colors[color], 0.4),
          },
        ]}
      >
        <Icon icon={icon} color={color} />
        <AppText variant="captionMedium" color={color} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <View style={isCompact ? styles.actionBelow : styles.action}>
            <TextButton {...action} color={color} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radius.card },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 10, fontSize: 13 },
  action: { maxWidth: '38%' },
  actionBelow: {
    width: '100%',
    alignItems: 'flex-end',
    marginTop: -spacing.md,
  },
});
