import MoonStar from 'lucide-react-native/icons/moon-star';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { findNextToOpen } from '../../domain/markets/marketGroups';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

type Props = {
  /** The markets that only the "Open now" filter hides. */
  closedMarkets: ExchangeMarket[];
  onClearFilters(): void;
};

export function NoMarketsState({
  closedMarkets,
  onClearFilters,
}: Props): ReactElement {
  const { t, formatDuration, formatUpcomingTime } = useLocalizer();
  const nowMs = useCurrentMinuteMs();
  const nextMarket = findNextToOpen(closedMarkets, nowMs);
  const clearButton = (
    <Button
      variant="secondary"
      label={t('markets.clearFilters')}
      onPress={onClearFilters}
    />
  );
  if (!nextMarket) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('markets.noMatchTitle')}
        body={t('markets.noMatchBody')}
      >
        {clearButton}
      </EmptyState>
    );
  }
  const openMs = getStatusInterval(nextMarket, nowMs).countdownTargetMs;
  const body = t('markets.noneOpenBody', {
    market: nextMarket.exchange.code,
    duration: formatDuration(openMs - nowMs),
    time: formatUpcomingTime(openMs, nowMs),
  });
  return (
    <EmptyState icon={MoonStar} title={t('markets.noneOpenTitle')} body={body}>
      {clearButton}
    </EmptyState>
  );
}
