import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { isBeyondCoverage } from '../../domain/schedule/coverage';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Banner } from '../common/Banner';
import { LiveCountdownRow } from '../surfaces/LiveCountdownRow';
import { HolidayList } from './HolidayList';
import { MarketAlarms } from './MarketAlarms';
import { SessionTable } from './SessionTable';
import { ShiftCard } from './ShiftCard';
import { StatusDial } from './StatusDial';

type Props = { market: ExchangeMarket };

export function MarketDetailContent({ market }: Props): ReactElement {
  const { t, formatDate } = useLocalizer();
  const nowMs = useCurrentMinuteMs();
  const { exchange } = market;
  return (
    <>
      {isBeyondCoverage(market, nowMs) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('marketDetail.unconfirmed', {
            market: exchange.code,
            date: formatDate(exchange.coverageEnd, 'long'),
          })}
        />
      )}
      <StatusDial market={market} nowMs={nowMs} />
      <SessionTable market={market} nowMs={nowMs} />
      <ShiftCard market={market} nowMs={nowMs} />
      <LiveCountdownRow market={market} />
      <MarketAlarms exchange={exchange} nowMs={nowMs} />
      <HolidayList market={market} nowMs={nowMs} />
    </>
  );
}
