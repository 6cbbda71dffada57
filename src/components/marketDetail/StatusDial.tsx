import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getNextPhaseInterval,
  getStatusInterval,
} from '../../domain/schedule/getStatusInterval';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { getZonedDate } from '../../domain/time/zonedTime';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  describeCountdown,
  describeIrregularDay,
  describeMarket,
} from '../../i18n/describeMarket';
import { AppText } from '../common/AppText';
import { CountdownText } from '../common/CountdownText';
import { SessionDial } from '../dial/SessionDial';
import { StatusChip } from '../markets/StatusChip';

type Props = { market: ExchangeMarket; nowMs: number };

/** The dial with the countdown inside it, and the next change of phase below. */
export function StatusDial({ market, nowMs }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDayTime, timeZone } = localizer;
  const interval = getStatusInterval(market, nowMs);
  const nextInterval = getNextPhaseInterval(market, interval);
  const irregularDay = describeIrregularDay(localizer, market, interval);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={describeMarket(localizer, market, interval, nowMs)}
      >
        <SessionDial market={market} nowMs={nowMs}>
          <StatusChip interval={interval} />
          <CountdownText
            variant="display"
            targetMs={interval.countdownTargetMs}
            maxFontSizeMultiplier={1}
            adjustsFontSizeToFit
          />
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {describeCountdown(localizer, interval, nowMs)}
          </AppText>
        </SessionDial>
      </View>
      {irregularDay !== undefined && (
        <AppText variant="bodyMedium" color="accent" align="center">
          {irregularDay}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="center" isTabular>
        {t('marketDetail.nextPhase', {
          phase: t(`phases.${nextInterval.phase}`),
          time: formatDayTime(
            nextInterval.startMs,
            getZonedDate(nowMs, timeZone),
          ),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  caption: { maxWidth: 140 },
});
