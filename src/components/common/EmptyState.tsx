import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

type Props = {
  icon: LucideIcon;
  title: string;
  body: string;
  /** The next step, usually a button. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  body,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={72} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
});
