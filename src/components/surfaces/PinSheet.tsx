import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TintedLabel } from '../common/TintedLabel';
import { WidgetPreview } from './WidgetPreview';

type Props = { market: ExchangeMarket; isVisible: boolean; onClose(): void };

const IOS_STEPS = ['pin.iosOpen', 'pin.iosChoose', 'pin.iosAdd'] as const;
const ANDROID_STEPS = [
  'pin.androidOpen',
  'pin.androidChoose',
  'pin.androidAdd',
] as const;

/** Confirms the pin, and explains how to add a widget on this platform. */
export function PinSheet({ market, isVisible, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const stepKeys = Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS;
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('pin.title', { market: market.exchange.code })}
    >
      <WidgetPreview market={market} />
      <View style={styles.steps}>
        <AppText color="textSecondary">{t('pin.body')}</AppText>
        {stepKeys.map((stepKey, index) => (
          <View key={stepKey} style={styles.step}>
            <View style={styles.number}>
              <TintedLabel label={`${index + 1}`} color="accent" />
            </View>
            <AppText style={styles.stepText}>{t(stepKey)}</AppText>
          </View>
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingVertical: spacing.xs },
  number: { minWidth: 24, alignItems: 'center' },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1 },
});
