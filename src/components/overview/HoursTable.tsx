import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';

type Props = {
  title: string;
  /** Names the zone of `sourceTime`. */
  sourceTitle: string;
  rows: { label: string; sourceTime: string; localTime: string }[];
};

/** Times in their own zone beside the same times in the user's. */
export function HoursTable({ title, sourceTitle, rows }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <RowGroup>
      <View accessible style={styles.row}>
        {[title, sourceTitle, t('common.yourTime')].map((heading, index) => (
          <AppText
            key={index}
            variant="label"
            color="textSecondary"
            align={index === 0 ? undefined : 'right'}
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map(({ label, sourceTime, localTime }) => (
        <View accessible key={`${label} ${sourceTime}`} style={styles.row}>
          <AppText variant="bodyMedium" style={styles.cell}>
            {label}
          </AppText>
          <AppText
            color="textSecondary"
            align="right"
            isTabular
            style={[styles.cell, styles.time]}
          >
            {sourceTime}
          </AppText>
          <AppText
            variant="bodyMedium"
            align="right"
            isTabular
            style={[styles.cell, styles.time]}
          >
            {localTime}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  cell: { flex: 1 },
  time: { fontSize: 13 },
});
