import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { LiveCountdown } from '../../../domain/snapshot/types';
import { SECOND_MS } from '../../../domain/time/units';
import type { LiveCountdownService } from '../../LiveCountdownService';
import {
  CHRONOMETER_CHANNEL_ID,
  CHRONOMETER_ID_PREFIX,
  toChronometerNotification,
} from './toChronometerNotification';

/** Notifee rejects a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = SECOND_MS;

/** Spares `keptId`, which flickers if it is cancelled and displayed again. */
async function cancelCountdowns(keptId?: string): Promise<void> {
  const [triggerIds, displayed] = await Promise.all([
    notifee.getTriggerNotificationIds(),
    notifee.getDisplayedNotifications(),
  ]);
  const ids = [
    ...triggerIds,
    ...displayed.flatMap(({ id }) => id ?? []),
  ].filter(id => id.startsWith(CHRONOMETER_ID_PREFIX) && id !== keptId);
  if (ids.length > 0) {
    await notifee.cancelAllNotifications(ids);
  }
}

async function scheduleCountdowns(
  countdowns: LiveCountdown[],
  isExact: boolean,
): Promise<void> {
  for (let index = 1; index < countdowns.length; index += 1) {
    const displayAtMs = Math.max(
      countdowns[index - 1].target * SECOND_MS,
      Date.now() + MIN_TRIGGER_DELAY_MS,
    );
    await notifee.createTriggerNotification(
      toChronometerNotification(countdowns[index], {
        index,
        displayAtMs,
        isExact,
      }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: displayAtMs,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  }
}

/** Android's live countdown: an ongoing notification, and triggers for the next. */
export function createChronometerService(): LiveCountdownService {
  return {
    needsNotificationPermission: true,

    async show({ countdowns, channelName }) {
      // Lock screens hide low importance. Without `sound`, it is still silent.
      await notifee.createChannel({
        id: CHRONOMETER_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        lights: false,
        badge: false,
      });
      const settings = await notifee.getNotificationSettings();
      if (
        settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
        (await notifee.isChannelBlocked(CHRONOMETER_CHANNEL_ID))
      ) {
        return false;
      }
      await cancelCountdowns(`${CHRONOMETER_ID_PREFIX}0`);
      await notifee.displayNotification(
        toChronometerNotification(countdowns[0], {
          index: 0,
          displayAtMs: Date.now(),
          isExact: true,
        }),
      );
      await scheduleCountdowns(
        countdowns,
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      );
      return true;
    },

    end: () => cancelCountdowns(),
  };
}
