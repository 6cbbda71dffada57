import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getStatusLabel } from '../../i18n/describeStatus';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CountdownText } from '../common/CountdownText';
import { Flag } from '../common/Flag';
import { ProgressBar } from '../common/ProgressBar';
import { TintedLabel } from '../common/TintedLabel';

type Props = { market: ExchangeMarket };

/** A likeness of the widget, so that users know what to look for. */
export function WidgetPreview({ market }: Props): ReactElement {
  const localizer = useLocalizer();
  const styles = useStyles();
  const nowMs = useCurrentMinuteMs();
  const interval = getStatusInterval(market, nowMs);
  return (
    <View aria-hidden style={styles.widget}>
      <View style={styles.header}>
        <Flag country={market.exchange.country} size={22} />
        <AppText variant="emphasis" style={styles.code}>
          {market.exchange.code}
        </AppText>
        <TintedLabel
          label={getStatusLabel(localizer, interval)}
          color={interval.status}
        />
      </View>
      <View>
        <AppText variant="caption" color="textSecondary">
          {localizer.t(`widgets.countdownTitles.${interval.countdownKind}`)}
        </AppText>
        <CountdownText
          variant="display"
          targetMs={interval.countdownTargetMs}
        />
      </View>
      <ProgressBar range={interval.progressRange} color={interval.status} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  widget: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  code: { flexGrow: 1 },
}));
