import type { ReactElement } from 'react';
import { useAlarmSummaries } from '../../hooks/useAlarmSummaries';
import type { Exchange } from '../../api/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { AlarmCard } from '../alarms/AlarmCard';
import { SectionHeader } from '../common/SectionHeader';

type Props = { exchange: Exchange; nowMs: number };

export function MarketAlarms({ exchange, nowMs }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const summaries = useAlarmSummaries(nowMs).filter(
    ({ alarm }) => alarm.exchangeId === exchange.id,
  );
  if (summaries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('marketDetail.alarms', { market: exchange.code })}
      />
      {summaries.map(summary => (
        <AlarmCard key={summary.alarm.id} summary={summary} nowMs={nowMs} />
      ))}
    </>
  );
}
