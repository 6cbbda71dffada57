import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { getZonedDate } from '../../domain/time/zonedTime';
import { getFuturesWeek } from '../../domain/timeline/futuresHours';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectSchedule } from '../../store/selectors';
import { Banner } from '../common/Banner';
import { CountdownPanel } from './CountdownPanel';
import { describeFuturesCountdown } from './describeCountdowns';
import { FuturesHolidayList } from './FuturesHolidayList';
import { HoursTable } from './HoursTable';

const EXCHANGE_CODE = 'CME';

export function FuturesDetails(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatInstantDate, formatTime, formatTimeRange } = localizer;
  const schedule = useAppSelector(selectSchedule);
  const nowMs = useCurrentMinuteMs();
  const [{ tz, coverageEnd }] = schedule.bundle.futures;
  const week = getFuturesWeek(schedule, nowMs);

  function formatWeekdayTime(instantMs: number, timeZone?: string): string {
    return t('time.dayAndTime', {
      day: formatInstantDate(instantMs, 'weekday', timeZone),
      time: formatTime(instantMs, timeZone),
    });
  }

  function formatHalts(timeZone?: string): string {
    const weekdays = [week.firstHalt, week.lastHalt].map(halt =>
      formatInstantDate(halt.startMs, 'weekday', timeZone),
    );
    return `${weekdays.join('–')}\n${formatTimeRange(week.firstHalt, timeZone)}`;
  }

  return (
    <>
      {getZonedDate(nowMs, tz) > coverageEnd && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('marketDetail.unconfirmed', {
            market: EXCHANGE_CODE,
            date: localizer.formatDate(coverageEnd, 'long'),
          })}
        />
      )}
      <CountdownPanel
        countdown={describeFuturesCountdown(localizer, schedule, nowMs)}
        detail={t('futures.subtitle')}
      />
      <HoursTable
        title={t('futures.weeklyHours')}
        sourceTitle={localizer.getZoneName(tz)}
        rows={[
          {
            label: t('futures.weekOpen'),
            sourceTime: formatWeekdayTime(week.openMs, tz),
            localTime: formatWeekdayTime(week.openMs),
          },
          {
            label: t('futures.dailyHalt'),
            sourceTime: formatHalts(tz),
            localTime: formatHalts(),
          },
          {
            label: t('futures.weekClose'),
            sourceTime: formatWeekdayTime(week.closeMs, tz),
            localTime: formatWeekdayTime(week.closeMs),
          },
        ]}
      />
      <FuturesHolidayList nowMs={nowMs} />
    </>
  );
}
