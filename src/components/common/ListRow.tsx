import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Shown in a badge, unless `leading` replaces it. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** The current choice, shown before the chevron. */
  value?: string;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    subtitleColor = 'textSecondary',
    icon,
    leading,
    value,
    trailing,
    onPress,
    ...touchableProps
  } = props;
  const chevron = onPress && (
    <Icon icon={ChevronRight} color="textSecondary" size={16} />
  );
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} color={titleColor} />)}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      {...touchableProps}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
