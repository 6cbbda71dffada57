import type { ReactElement } from 'react';
import { listFundingTimes } from '../../domain/schedule/funding';
import { DAY_MS } from '../../domain/time/units';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectSchedule } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { CountdownPanel } from './CountdownPanel';
import { describeFundingCountdown } from './describeCountdowns';
import { HoursTable } from './HoursTable';

export function FundingDetails(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatRelativeDay, formatTime } = localizer;
  const schedule = useAppSelector(selectSchedule);
  const nowMs = useCurrentMinuteMs();
  const countdown = describeFundingCountdown(localizer, schedule, nowMs);
  const fundingTimes = listFundingTimes(schedule.bundle.funding, {
    startMs: countdown.targetMs,
    endMs: countdown.targetMs + DAY_MS,
  });
  return (
    <>
      <CountdownPanel countdown={countdown} />
      <HoursTable
        title={t('funding.upcoming')}
        sourceTitle={t('funding.utc')}
        rows={fundingTimes.map(atMs => ({
          label: formatRelativeDay(atMs, nowMs),
          sourceTime: formatTime(atMs, 'UTC'),
          localTime: formatTime(atMs),
        }))}
      />
      <AppText variant="caption" color="textSecondary">
        {t('funding.note')}
      </AppText>
    </>
  );
}
