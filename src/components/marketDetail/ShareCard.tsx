import Bell from 'lucide-react-native/icons/bell';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeIrregularDay } from '../../i18n/describeMarket';
import { createStylesHook } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { ScreenBackground } from '../common/ScreenBackground';
import { SessionDial } from '../dial/SessionDial';
import { StatusChip } from '../markets/StatusChip';

type Props = {
  market: ExchangeMarket;
  capturedAtMs: number;
  /** Called once the card is laid out and can be captured. */
  onReady(view: View): void;
};

/** A still picture at 4:5. It is mounted behind the screen, only to be captured. */
export function ShareCard({
  market,
  capturedAtMs,
  onReady,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const {
    t,
    formatCountdown,
    formatInstantDate,
    formatTime,
    getExchangeName,
    getZoneName,
    timeZone,
  } = localizer;
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const interval = getStatusInterval(market, capturedAtMs);
  const captureTime = t('time.inCity', {
    time: formatTime(capturedAtMs),
    city: getZoneName(timeZone),
  });

  return (
    <View
      ref={viewRef}
      testID="share-card"
      aria-hidden
      collapsable={false}
      onLayout={() => viewRef.current && onReady(viewRef.current)}
      style={styles.card}
    >
      <ScreenBackground />
      <View style={styles.line}>
        <Flag country={market.exchange.country} size={36} />
        <View style={styles.fill}>
          <AppText variant="heading" allowFontScaling={false}>
            {market.exchange.code}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
          >
            {getExchangeName(market.exchange)}
          </AppText>
        </View>
      </View>
      <View>
        <SessionDial market={market} nowMs={capturedAtMs}>
          <StatusChip interval={interval} />
          <AppText variant="display" allowFontScaling={false}>
            {formatCountdown(interval.countdownTargetMs - capturedAtMs)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
          >
            {t(`countdownCaptions.${interval.countdownKind}`)}
          </AppText>
        </SessionDial>
        <AppText
          variant="captionMedium"
          color="accent"
          align="center"
          allowFontScaling={false}
        >
          {describeIrregularDay(localizer, market, interval)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="label"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.fill}
        >
          {`${formatInstantDate(capturedAtMs, 'dayMonthYear')} · ${captureTime}`}
        </AppText>
        <Icon icon={Bell} color="accent" size={16} />
        <AppText variant="emphasis" color="accent" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    position: 'absolute',
    width: 360,
    height: 450,
    justifyContent: 'space-between',
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
