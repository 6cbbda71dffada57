import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { liveCountdownChanged } from '../../store/preferencesSlice';
import { selectIsPro } from '../../store/selectors';
import { startLiveCountdown } from '../../store/surfaces/startLiveCountdown';
import { selectLiveCountdownInput } from '../../store/surfaces/surfaceSelectors';
import { Card } from '../common/Card';
import { ToggleRow } from '../common/ToggleRow';
import { LiveCountdownRefusal } from './LiveCountdownRefusal';

type Props = { market: ExchangeMarket };

export function LiveCountdownRow({ market }: Props): ReactElement {
  const { t } = useLocalizer();
  const { needsNotificationPermission } = useServices().liveCountdown;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const liveMarket = useAppSelector(selectLiveCountdownInput)?.market;
  const isPermissionDenied = useAppSelector(
    state => state.notifications.permissions?.status === 'denied',
  );
  const [isRefused, setIsRefused] = useState(false);
  const isOn = liveMarket === market;
  const isBlocked = isOn && needsNotificationPermission && isPermissionDenied;

  function getHint(): string {
    if (!isPro) {
      return t('liveCountdown.proHint');
    }
    if (isBlocked) {
      return t('liveCountdown.blockedHint');
    }
    return liveMarket && !isOn
      ? t('liveCountdown.replaceHint', { market: liveMarket.exchange.code })
      : t('liveCountdown.hint');
  }

  async function handleChange(shouldShow: boolean): Promise<void> {
    if (!isPro) {
      navigation.navigate('Paywall', { reason: 'liveCountdown' });
    } else if (shouldShow) {
      setIsRefused(!(await dispatch(startLiveCountdown(market.exchange.id))));
    } else {
      dispatch(liveCountdownChanged(null));
    }
  }

  return (
    <Card>
      <ToggleRow
        icon={Timer}
        title={t('liveCountdown.title')}
        subtitle={getHint()}
        subtitleColor={isBlocked ? 'danger' : 'textSecondary'}
        isOn={isOn}
        onChange={handleChange}
      />
      <LiveCountdownRefusal
        isVisible={isRefused}
        onClose={() => setIsRefused(false)}
      />
    </Card>
  );
}
