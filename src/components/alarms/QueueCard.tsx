import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { addCalendarDays } from '../../domain/time/calendarDate';
import { MINUTE_MS } from '../../domain/time/units';
import { getZonedDate } from '../../domain/time/zonedTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/createLocalizer';
import { replanNotifications } from '../../store/notifications/replanNotifications';
import { toastShown } from '../../store/toastSlice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';

type Props = { nowMs: number };

/** Names the last day that is wholly set, or the last minute if today is not. */
function describeQueueEnd(
  { t, formatDate, formatTime, timeZone }: Localizer,
  firstUnscheduledMs: number | undefined,
  nowMs: number,
): string {
  if (firstUnscheduledMs === undefined) {
    return t('alarms.allSet');
  }
  const lastWholeDate = addCalendarDays(
    getZonedDate(firstUnscheduledMs, timeZone),
    -1,
  );
  const today = getZonedDate(nowMs, timeZone);
  if (lastWholeDate < today) {
    return t('alarms.setUntil', {
      time: formatTime(firstUnscheduledMs - MINUTE_MS),
    });
  }
  const isThisYear = lastWholeDate.slice(0, 4) === today.slice(0, 4);
  return t('alarms.setThrough', {
    date: formatDate(lastWholeDate, isThisYear ? 'dayMonth' : 'dayMonthYear'),
  });
}

/** Says how far ahead notifications are set. Hidden while none could ring. */
export function QueueCard({ nowMs }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const { permissions, firstUnscheduledMs, hasFailed } = useAppSelector(
    state => state.notifications,
  );
  if (permissions?.status !== 'granted' || hasFailed) {
    return null;
  }

  function sendTest(): void {
    dispatch(replanNotifications({ shouldSendTest: true }));
    dispatch(toastShown({ messageKey: 'alarms.testSent' }));
  }

  return (
    <Card>
      <ListRow
        icon={ShieldCheck}
        title={describeQueueEnd(localizer, firstUnscheduledMs, nowMs)}
        subtitle={t('alarms.queueBody')}
        trailing={<TextButton label={t('alarms.test')} onPress={sendTest} />}
      />
    </Card>
  );
}
