import type { ReactElement } from 'react';
import {
  isReminderOn,
  type CalendarEntry,
} from '../../domain/calendar/calendarEntries';
import { EVE_ALERT_TIME } from '../../domain/notifications/eveAlert';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { selectSettings } from '../../store/selectors';
import { setReminder } from '../../store/userData/edits';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { EntryRow } from './EntryRow';

type Props = { entries: CalendarEntry[]; highlightedKey: string | undefined };

/** Upcoming entries come first, so that they are in view late in a month. */
export function EntryList({ entries, highlightedKey }: Props): ReactElement {
  const { t, formatWallTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const prompt = usePermissionPrompt();
  const nowMs = useCurrentMinuteMs();
  const upcomingEntries = entries.filter(({ endMs }) => endMs > nowMs);
  const pastEntries = entries.filter(({ endMs }) => endMs <= nowMs);

  function changeReminder(key: string, isOn: boolean): void {
    if (isOn) {
      prompt.runAfterPrompt(() => dispatch(setReminder(key, true)));
    } else {
      dispatch(setReminder(key, false));
    }
  }

  function renderRows(rowEntries: CalendarEntry[]): ReactElement {
    return (
      <RowGroup>
        {rowEntries.map(entry => (
          <EntryRow
            key={entry.key}
            entry={entry}
            isHighlighted={entry.key === highlightedKey}
            isReminderOn={isReminderOn(settings, entry)}
            onChangeReminder={isOn => changeReminder(entry.key, isOn)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {upcomingEntries.length > 0 && renderRows(upcomingEntries)}
      {pastEntries.length > 0 && (
        <>
          <SectionHeader title={t('calendar.past')} />
          {renderRows(pastEntries)}
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('calendar.note', { time: formatWallTime(EVE_ALERT_TIME) })}
      </AppText>
      <PermissionPrompt prompt={prompt} />
    </>
  );
}
