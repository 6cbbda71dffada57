import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  describeCountdown,
  describeIrregularDay,
  describeMarket,
} from '../../i18n/describeMarket';
import { selectPinnedMarket } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CountdownText } from '../common/CountdownText';
import { Flag } from '../common/Flag';
import { Touchable } from '../common/Touchable';
import { FavoritesDial } from '../dial/FavoritesDial';
import { StatusChip } from './StatusChip';

export function PinnedMarketCard(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const nowMs = useCurrentMinuteMs();
  const market = useAppSelector(selectPinnedMarket);
  const interval = getStatusInterval(market, nowMs);
  const irregularDay = describeIrregularDay(localizer, market, interval);

  return (
    <Touchable
      label={t('markets.pinned', {
        description: describeMarket(localizer, market, interval, nowMs),
      })}
      onPress={() =>
        navigation.navigate('MarketDetail', { exchangeId: market.exchange.id })
      }
    >
      <Card isHighlighted style={styles.card}>
        <View style={styles.texts}>
          <View style={styles.title}>
            <Flag country={market.exchange.country} size={20} />
            <AppText variant="emphasis">{market.exchange.code}</AppText>
            <StatusChip interval={interval} />
          </View>
          <CountdownText
            variant="display"
            targetMs={interval.countdownTargetMs}
            adjustsFontSizeToFit
          />
          <AppText variant="caption" color="textSecondary" isTabular>
            {describeCountdown(localizer, interval, nowMs)}
          </AppText>
          {irregularDay !== undefined && (
            <AppText variant="captionMedium" color="accent">
              {irregularDay}
            </AppText>
          )}
        </View>
        <View style={styles.dial}>
          <FavoritesDial />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 14,
  },
  texts: { flex: 1 },
  // Shrinks on a narrow phone, to leave room for a two-digit hour.
  dial: { width: '28%', maxWidth: 92 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingBottom: 6,
  },
});
