import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/common/ActionTile';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { MarketDetailContent } from '../../components/marketDetail/MarketDetailContent';
import { MarketDetailHeader } from '../../components/marketDetail/MarketDetailHeader';
import { ShareCard } from '../../components/marketDetail/ShareCard';
import { PinButton } from '../../components/surfaces/PinButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenNewAlarm } from '../../hooks/useOpenNewAlarm';
import { useShareCard } from '../../hooks/useShareCard';
import { getTabAction } from '../../navigation/actions';
import type { RootParams } from '../../navigation/types';
import { selectSchedule } from '../../store/selectors';
import { spacing } from '../../theme/tokens';

type Props = NativeStackScreenProps<RootParams, 'MarketDetail'>;

export function MarketDetailScreen({
  route,
  navigation,
}: Props): ReactElement | null {
  const { exchangeId } = route.params;
  const { t } = useLocalizer();
  const market = useAppSelector(selectSchedule).markets.get(exchangeId);
  const isCompact = useIsCompact();
  const openNewAlarm = useOpenNewAlarm();
  const { capturedAtMs, startSharing, shareCard } = useShareCard(exchangeId);

  // A bundle update can remove the exchange while this screen is open.
  useEffect(() => {
    if (!market) {
      navigation.dispatch(getTabAction('Markets'));
    }
  }, [market, navigation]);

  if (!market) {
    return null;
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        icon={isCompact ? undefined : AlarmClockPlus}
        label={t('alarms.add')}
        onPress={() => openNewAlarm({ exchangeId })}
        style={styles.mainAction}
      />
      <PinButton market={market} />
      <ActionTile
        icon={Share}
        label={t('marketDetail.share')}
        onPress={startSharing}
        isDisabled={capturedAtMs !== undefined}
      />
    </View>
  );

  return (
    <>
      {capturedAtMs !== undefined && (
        <ShareCard
          market={market}
          capturedAtMs={capturedAtMs}
          onReady={shareCard}
        />
      )}
      <ScreenLayout
        header={<MarketDetailHeader exchange={market.exchange} />}
        footer={footer}
      >
        <MarketDetailContent market={market} />
      </ScreenLayout>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1.6, paddingHorizontal: spacing.sm },
});
