import notifee, { EventType, type Event } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationItem } from '../../../domain/notifications/types';
import { HOUR_MS } from '../../../domain/time/units';
import type {
  NotificationService,
  SystemSettingsPage,
} from '../../NotificationService';
import { createPressRouter } from './createPressRouter';
import { readPermissions } from './readPermissions';
import {
  readNotificationItem,
  toChannel,
  toNotifeeNotification,
  toTrigger,
} from './toNotifeeNotification';

export type NotifeeService = NotificationService & {
  /** Call once, at the top level, so that Android's headless task finds it. */
  startListening(onDelivered: () => Promise<void>): void;
};

const SETTINGS_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  notifications: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  powerManager: () => notifee.openPowerManagerSettings(),
};

async function scheduleItems(items: NotificationItem[]): Promise<string[]> {
  if (items.length === 0) {
    return [];
  }
  const { canScheduleExactly } = await readPermissions();
  const channelsById = new Map(
    items.map(toChannel).map(channel => [channel.id, channel]),
  );
  await notifee.createChannels([...channelsById.values()]);

  const rejectedIds: string[] = [];
  for (const item of items) {
    try {
      await notifee.createTriggerNotification(
        toNotifeeNotification(item),
        toTrigger(item, canScheduleExactly),
      );
    } catch {
      rejectedIds.push(item.id);
    }
  }
  return rejectedIds;
}

export function createNotifeeService(): NotifeeService {
  const pressRouter = createPressRouter();
  // Android resolves a cancellation before it deletes the database rows. If the
  // next plan saw such a row as pending, it would not set that alarm again.
  const cancelledIds = new Set<string>();
  return {
    getPermissions: readPermissions,
    async requestPermission() {
      await notifee.requestPermission({ badge: false });
    },
    openSystemSettings: page => SETTINGS_OPENERS[page](),
    schedule(items) {
      items.forEach(({ id }) => cancelledIds.delete(id));
      return scheduleItems(items);
    },
    async cancel(ids) {
      await notifee.cancelTriggerNotifications(ids);
      ids.forEach(id => cancelledIds.add(id));
    },
    async getPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers
        .flatMap(({ notification }) => readNotificationItem(notification) ?? [])
        .filter(({ id }) => !cancelledIds.has(id));
    },
    subscribeToPresses: pressRouter.subscribe,

    startListening(onDelivered) {
      async function handleEvent({
        type,
        detail: { notification },
      }: Event): Promise<void> {
        if (type === EventType.PRESS) {
          pressRouter.routePress(notification);
        }
        // Creating a trigger is an event too, so only a delivery may refill.
        // The live countdown's deliveries count, since one can arrive late; the
        // store does not show an unchanged countdown again, so they cannot loop.
        if (type !== EventType.DELIVERED) {
          return;
        }
        const item = readNotificationItem(notification);
        // After a reboot, Android fires the triggers it missed, however old.
        if (item && Date.now() - item.fireAtMs > HOUR_MS) {
          await notifee.cancelDisplayedNotification(item.id);
        }
        await onDelivered();
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
