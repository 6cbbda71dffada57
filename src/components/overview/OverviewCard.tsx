import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CountdownText } from '../common/CountdownText';
import { Dot } from '../common/Dot';
import { Touchable } from '../common/Touchable';
import type { Countdown } from './describeCountdowns';

type Props = { title: string; countdown: Countdown; onPress(): void };

/** Three fit side by side at 320 points. Larger text wraps them. */
const MIN_WIDTH = 88;

export function OverviewCard({
  title,
  countdown,
  onPress,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Titles wrap when space is tight; equal heights keep the countdowns in line.
  const minHeight = useIsCompact()
    ? 2 * typography.label.lineHeight * fontScale
    : undefined;
  return (
    <Touchable
      label={[title, countdown.status, countdown.caption].join(', ')}
      onPress={onPress}
      style={[styles.button, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Card style={styles.card}>
        <View style={[styles.titleRow, { minHeight }]}>
          <Dot color={countdown.color} />
          <AppText variant="label" color="textSecondary" style={styles.title}>
            {title}
          </AppText>
        </View>
        <CountdownText targetMs={countdown.targetMs} />
        <AppText variant="label" color="textSecondary" isTabular>
          {countdown.caption}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 3,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
});
