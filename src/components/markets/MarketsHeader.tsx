import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenCount } from '../../hooks/useOpenCount';
import { selectAllMarkets } from '../../store/selectors';
import { ScreenHeader } from '../common/ScreenHeader';

export function MarketsHeader(): ReactElement {
  const { t, formatTime, formatInstantDate, getZoneName, timeZone } =
    useLocalizer();
  const nowMs = useCurrentMinuteMs();
  const markets = useAppSelector(selectAllMarkets);
  const openCount = useOpenCount(markets);
  const localTime = t('time.dayAndTime', {
    day: formatInstantDate(nowMs, 'weekday'),
    time: formatTime(nowMs),
  });
  return (
    <ScreenHeader
      title={t('tabs.markets')}
      subtitle={`${t('markets.openOfTotal', { open: openCount, total: markets.length })} · ${localTime}${t('common.listSeparator')}${getZoneName(timeZone)}`}
    />
  );
}
