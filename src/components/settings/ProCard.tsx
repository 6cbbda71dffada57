import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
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

  if (tier === 'free') {
    return (
      <Card isHighlighted style={[styles.card, styles.offer]}>
        <View style={styles.pitch}>
          <ListRow
            icon={Crown}
            title={t('billing.proName')}
            subtitle={t('settings.proPitch')}
          />
        </View>
        <Button
          label={t('settings.upgrade')}
          isCompact
          onPress={openPaywall}
          style={styles.upgrade}
        />
      </Card>
    );
  }
  return (
    <Card isHighlighted style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  // The button wraps to a full-width line when it would squeeze the pitch.
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  pitch: { flexGrow: 1000, flexBasis: 220, marginLeft: -spacing.md },
  upgrade: { flexGrow: 1, marginVertical: spacing.sm },
});
