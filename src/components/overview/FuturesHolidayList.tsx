import type { ReactElement } from 'react';
import {
  listFuturesHolidays,
  type FuturesHoliday,
} from '../../domain/timeline/futuresHours';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/createLocalizer';
import { selectSchedule } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TintedLabel } from '../common/TintedLabel';

type Props = { nowMs: number };

const HOLIDAY_COUNT = 3;

function describeHours(
  { t, formatDayTime }: Localizer,
  { holiday, stopMs, reopenMs }: FuturesHoliday,
): string {
  const reopenTime = formatDayTime(reopenMs, holiday.date);
  return stopMs === undefined
    ? t('futures.holidayClosed', { reopenTime })
    : t('futures.holidayEarlyStop', {
        stopTime: formatDayTime(stopMs, holiday.date),
        reopenTime,
      });
}

export function FuturesHolidayList({ nowMs }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, getHolidayName } = localizer;
  const schedule = useAppSelector(selectSchedule);
  const entries = listFuturesHolidays(schedule, nowMs, HOLIDAY_COUNT);
  const hasEntries = entries.length > 0;
  return (
    <>
      <SectionHeader
        title={t('futures.holidayHours')}
        detail={t('common.yourTime')}
      />
      {hasEntries && (
        <RowGroup>
          {entries.map(entry => (
            <ListRow
              key={entry.holiday.date}
              title={`${formatDate(entry.holiday.date)} · ${getHolidayName(entry.holiday.name)}`}
              subtitle={describeHours(localizer, entry)}
              trailing={
                entry.holiday.projected && (
                  <TintedLabel label={t('common.projected')} color="pre" />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(hasEntries ? 'futures.holidayNote' : 'marketDetail.noHolidays')}
      </AppText>
    </>
  );
}
