import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

type Props = { title: string; detail?: string };

export function SectionHeader({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 6,
  },
});
