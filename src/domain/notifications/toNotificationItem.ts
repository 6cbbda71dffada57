import type { Localizer } from '../../i18n/createLocalizer';
import { describeNotification } from '../../i18n/describeNotification';
import {
  ALARM_SOUNDS,
  resolveAlarmSound,
  type AlarmSound,
} from '../alarms/alarmSounds';
import {
  ALARMS_URL,
  getCalendarUrl,
  getMarketUrl,
  OVERLAPS_URL,
  TRADING_DAY_URL,
} from '../deepLinks';
import type { NotificationItem, PlannedNotification } from './types';

function getSourceUrl(planned: PlannedNotification): string {
  switch (planned.kind) {
    case 'alarm':
      return getMarketUrl(planned.alarm.exchangeId);
    case 'openingShift':
      return getMarketUrl(planned.shifts[0].market.exchange.id);
    case 'overlap':
      return OVERLAPS_URL;
    case 'decision':
      return getCalendarUrl(planned.decision.key);
    case 'holiday':
      return getCalendarUrl(planned.entry.key);
    case 'digest':
      return TRADING_DAY_URL;
    case 'refill':
    case 'test':
      return ALARMS_URL;
  }
}

/** The test rings like an alarm, so that it exercises the same path. */
function getAlarmSound(planned: PlannedNotification): AlarmSound | undefined {
  if (planned.kind === 'alarm') {
    return resolveAlarmSound(planned.alarm.sound);
  }
  return planned.kind === 'test' ? ALARM_SOUNDS[0] : undefined;
}

export function toNotificationItem(
  planned: PlannedNotification,
  localizer: Localizer,
): NotificationItem {
  const { t } = localizer;
  const alarmSound = getAlarmSound(planned);
  return {
    id: planned.id,
    fireAtMs: planned.fireAtMs,
    ...describeNotification(localizer, planned),
    url: getSourceUrl(planned),
    alarmSound,
    channelName: alarmSound
      ? t('notifications.alarmChannel', { sound: t(`sounds.${alarmSound}`) })
      : t('notifications.alertChannel'),
  };
}
