import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import type { NotificationPermissions } from '../../NotificationService';
import { ALARM_CHANNEL_PREFIX } from './toNotifeeNotification';

function toStatus(
  authorization: AuthorizationStatus,
): NotificationPermissions['status'] {
  if (authorization === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // Provisional authorization delivers silently, which no alarm can use.
  return authorization === AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

/** Notifee answers for the other platform with empty or enabled values. */
export async function readPermissions(): Promise<NotificationPermissions> {
  const [settings, channels, powerManager] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getChannels(),
    notifee.getPowerManagerInfo(),
  ]);
  const isAlarmChannelBlocked = channels.some(
    channel => channel.blocked && channel.id.startsWith(ALARM_CHANNEL_PREFIX),
  );
  return {
    status: isAlarmChannelBlocked
      ? 'denied'
      : toStatus(settings.authorizationStatus),
    canScheduleExactly:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    canPlaySound: settings.ios.sound !== IOSNotificationSetting.DISABLED,
    hasPowerManager: Boolean(powerManager.activity),
  };
}
