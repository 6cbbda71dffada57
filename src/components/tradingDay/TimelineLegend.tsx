import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { TintedLabel } from '../common/TintedLabel';

const ITEMS = [
  { phase: 'preMarket', color: 'pre' },
  { phase: 'open', color: 'open' },
  { phase: 'lunch', color: 'lunch' },
  { phase: 'afterHours', color: 'after' },
] as const;

/** Names the colors, for bars that are too short to carry their own word. */
export function TimelineLegend(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View aria-hidden style={styles.legend}>
      {ITEMS.map(({ phase, color }) => (
        <TintedLabel
          key={phase}
          label={t(`phases.${phase}`)}
          color={color}
          hasDot
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
