import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function ProCard(): ReactElement {
  const { t, formatInstantDate } = useLocalizer();
  const navigation = useNavigation();
  const { tier, expiresAt } = useAppSelector(state => state.entitlement);
  // Pro outlasts `expiresAt` in a grace period or offline; a past date is hidden.
  const isExpiryAhead = useClockValue(
    nowMs => expiresAt !== undefined && Date.parse(expiresAt) > nowMs,
  );

  function openPaywall(): void {
    navigation.navigate('Paywall', { reason: 'upgrade' });
  }

  return (
    <Card isHighlighted style={styles.card}>
      {tier === 'pro' ? (
        <ListRow
          icon={Crown}
          title={t('billing.proName')}
          subtitle={
            expiresAt && isExpiryAhead
              ? t('settings.paidThrough', {
                  date: formatInstantDate(Date.parse(expiresAt), 'long'),
                })
              : t('settings.proActive')
          }
          onPress={openPaywall}
        />
      ) : (
        <ListRow
          icon={Crown}
          title={t('billing.proName')}
          subtitle={t('settings.proPitch')}
          trailing={
            <Button
              label={t('settings.upgrade')}
              isCompact
              onPress={openPaywall}
              style={styles.upgrade}
            />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  upgrade: { maxWidth: '45%' },
});
