import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

type Props = {
  title: string;
  body: string;
  /** A list that `body` introduces. */
  items?: string[];
};

export function LegalSection({ title, body, items }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <AppText color="textSecondary">{body}</AppText>
      {items && (
        <RowGroup style={styles.items}>
          {items.map(item => (
            <AppText key={item} style={styles.item}>
              {item}
            </AppText>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  items: { marginTop: spacing.xs },
  item: { padding: spacing.md },
});
