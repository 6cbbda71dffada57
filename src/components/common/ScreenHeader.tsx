import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** The large title of a tab. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1, gap: 2, minHeight: 47 },
});
