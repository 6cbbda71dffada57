import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import type { NotificationItem } from '../../../domain/notifications/types';

export const ALARM_CHANNEL_PREFIX = 'alarm-';

/** A channel's sound cannot change, so raise this when a sound does. */
const CHANNEL_VERSION = 1;

export function toChannel({
  alarmSound,
  channelName,
}: NotificationItem): AndroidChannel {
  return {
    id: alarmSound
      ? `${ALARM_CHANNEL_PREFIX}${alarmSound}-v${CHANNEL_VERSION}`
      : `alerts-v${CHANNEL_VERSION}`,
    name: channelName,
    sound: alarmSound ?? 'default',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
  };
}

export function toNotifeeNotification(item: NotificationItem): Notification {
  const { id, title, body, url, alarmSound, fireAtMs } = item;
  return {
    id,
    title,
    body,
    data: { url, item: JSON.stringify(item) },
    android: {
      channelId: toChannel(item).id,
      smallIcon: 'ic_notification',
      // Android 7 has no channels, and takes these two from the notification.
      sound: alarmSound ?? 'default',
      importance: AndroidImportance.HIGH,
      category: alarmSound ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PUBLIC,
      // Android parses the text as HTML, where a newline is only a space.
      style: {
        type: AndroidStyle.BIGTEXT,
        text: body.replaceAll('\n', '<br>'),
      },
      timestamp: fireAtMs,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: alarmSound
      ? { sound: `${alarmSound}.wav`, interruptionLevel: 'timeSensitive' }
      : { sound: 'default' },
  };
}

/** Undefined for a notification that `toNotifeeNotification` did not make. */
export function readNotificationItem(
  notification: Notification | undefined,
): NotificationItem | undefined {
  const json = notification?.data?.item;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}

function getAlarmType(
  item: NotificationItem,
  canScheduleExactly: boolean,
): AlarmType {
  // Without the permission, Notifee would silently drop an exact type.
  if (!canScheduleExactly) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  // Only an alarm clock is exempt from Doze's rate limit.
  return item.alarmSound
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function toTrigger(
  item: NotificationItem,
  canScheduleExactly: boolean,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: item.fireAtMs,
    alarmManager: { type: getAlarmType(item, canScheduleExactly) },
  };
}
