import type { ReactElement } from 'react';
import { toInstantRange } from '../../domain/schedule/getTradingDay';
import {
  FOREX_MARKETS,
  getUpcomingOverlap,
  OVERLAP_PAIRS,
} from '../../domain/schedule/overlaps';
import { getZonedDate } from '../../domain/time/zonedTime';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { AppText } from '../common/AppText';
import { CountdownPanel } from './CountdownPanel';
import { describeOverlapCountdown } from './describeCountdowns';
import { HoursTable } from './HoursTable';

export function OverlapDetails(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatRelativeDay, formatTimeRange, getCityName } = localizer;
  const nowMs = useCurrentMinuteMs();
  const overlaps = OVERLAP_PAIRS.map(({ id }) =>
    getUpcomingOverlap(nowMs, id),
  ).sort((first, second) => first.startMs - second.startMs);
  // The table converts the hours of the date that the first overlap is on.
  const date = getZonedDate(overlaps[0].startMs, FOREX_MARKETS.london.tz);
  return (
    <>
      {overlaps.map(overlap => (
        <CountdownPanel
          key={overlap.id}
          title={t(`overlapNames.${overlap.id}`)}
          countdown={describeOverlapCountdown(localizer, overlap, nowMs)}
          detail={`${formatRelativeDay(overlap.startMs, nowMs)} · ${formatTimeRange(overlap)}`}
        />
      ))}
      <HoursTable
        title={t('overlaps.hoursUsed')}
        sourceTitle={t('overlaps.cityTime')}
        rows={Object.values(FOREX_MARKETS).map(market => {
          const session = toInstantRange(market, date, market.tz);
          return {
            label: getCityName(market.city),
            sourceTime: formatTimeRange(session, market.tz),
            localTime: formatTimeRange(session),
          };
        })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('overlaps.note')}
      </AppText>
    </>
  );
}
