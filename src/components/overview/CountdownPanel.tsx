import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CountdownText } from '../common/CountdownText';
import { TintedLabel } from '../common/TintedLabel';
import type { Countdown } from './describeCountdowns';

type Props = { countdown: Countdown; title?: string; detail?: string };

/** The large countdown at the top of a detail sheet. */
export function CountdownPanel({
  countdown,
  title,
  detail,
}: Props): ReactElement {
  return (
    <Card isHighlighted={countdown.color === 'open'} style={styles.panel}>
      <View style={styles.row}>
        {title !== undefined && <AppText variant="emphasis">{title}</AppText>}
        <TintedLabel label={countdown.status} color={countdown.color} hasDot />
      </View>
      <View style={styles.row}>
        <CountdownText variant="figure" targetMs={countdown.targetMs} />
        <AppText variant="bodyMedium" isTabular>
          {countdown.caption}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
