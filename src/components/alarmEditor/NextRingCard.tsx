import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Exchange } from '../../api/types';
import { getZonedDate } from '../../domain/time/zonedTime';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type Props = {
  exchange?: Exchange;
  fireAtMs?: number;
  isEnabled: boolean;
  nowMs: number;
};

export function NextRingCard({
  exchange,
  fireAtMs,
  isEnabled,
  nowMs,
}: Props): ReactElement {
  const {
    t,
    formatTime,
    formatDayTime,
    formatRelativeDay,
    getCityName,
    timeZone,
  } = useLocalizer();
  if (!exchange || fireAtMs === undefined) {
    return (
      <Card isHighlighted style={styles.card}>
        <AppText color="textSecondary" align="center">
          {t('editor.neverRings')}
        </AppText>
      </Card>
    );
  }
  const exchangeTime = formatDayTime(
    fireAtMs,
    getZonedDate(fireAtMs, timeZone),
    exchange.tz,
  );
  const details = [
    t('editor.dayYourTime', { day: formatRelativeDay(fireAtMs, nowMs) }),
    t('time.inCity', { time: exchangeTime, city: getCityName(exchange.city) }),
  ];
  return (
    <Card isHighlighted accessible style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {t(isEnabled ? 'editor.ringsNext' : 'editor.wouldRing')}
      </AppText>
      <AppText
        variant="display"
        color={isEnabled ? 'textPrimary' : 'textSecondary'}
        isTabular
      >
        {formatTime(fireAtMs)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" isTabular>
        {details.join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the fields still when the time disappears.
  card: {
    minHeight: 102,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
});
