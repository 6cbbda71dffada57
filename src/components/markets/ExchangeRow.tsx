import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  describeIrregularDay,
  describeMarket,
} from '../../i18n/describeMarket';
import { describeTarget } from '../../i18n/describeStatus';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CountdownText } from '../common/CountdownText';
import { Flag } from '../common/Flag';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { StatusChip } from './StatusChip';

type Props = { market: ExchangeMarket };

export function ExchangeRow({ market }: Props): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const nowMs = useCurrentMinuteMs();
  const { id, code, city, country } = market.exchange;
  const interval = getStatusInterval(market, nowMs);
  const irregularDay = describeIrregularDay(localizer, market, interval);

  return (
    <Touchable
      label={describeMarket(localizer, market, interval, nowMs)}
      onPress={() => navigation.navigate('MarketDetail', { exchangeId: id })}
      style={styles.row}
    >
      <Flag country={country} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText variant="emphasis" style={styles.leading}>
            {code}
          </AppText>
          {!isCompact && <StatusChip interval={interval} />}
          <CountdownText
            targetMs={interval.countdownTargetMs}
            align="right"
            style={styles.countdown}
          />
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSecondary"
            isTabular
            style={styles.leading}
          >
            {`${localizer.getCityName(city)} · ${localizer.formatTime(nowMs, market.tz)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {describeTarget(localizer, interval, nowMs)}
          </AppText>
        </View>
        {irregularDay !== undefined && (
          <AppText variant="captionMedium" color="accent">
            {irregularDay}
          </AppText>
        )}
        <View style={styles.progressLine}>
          {isCompact && <StatusChip interval={interval} />}
          <View style={styles.progress}>
            <ProgressBar
              range={interval.progressRange}
              color={interval.status}
            />
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  leading: { flexGrow: 1 },
  countdown: { minWidth: 70 },
  progressLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 5,
    paddingBottom: 2,
  },
  progress: { flex: 1 },
});
