import notifee, { type Notification } from '@notifee/react-native';
import { SECOND_MS } from '../../../domain/time/units';
import type { Unsubscribe } from '../../Unsubscribe';
import { createUrlRelay } from '../createUrlRelay';

export type PressRouter = {
  routePress(notification: Notification | undefined): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

/** Notifee delays the event of a launch tap by up to a second. */
const DUPLICATE_WINDOW_MS = 3 * SECOND_MS;

/** A launch tap can be both the initial notification and an event, in either order. */
export function createPressRouter(): PressRouter {
  const relay = createUrlRelay();
  const routedAtMsById = new Map<string | undefined, number>();

  function routePress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    const routedAtMs = routedAtMsById.get(notification?.id) ?? -Infinity;
    const isDuplicate = Math.abs(Date.now() - routedAtMs) < DUPLICATE_WINDOW_MS;
    if (typeof url === 'string' && !isDuplicate) {
      routedAtMsById.set(notification?.id, Date.now());
      relay.emit(url);
    }
  }

  /** Android reports the latest tap, however old, as the initial notification. */
  async function routeInitialPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && !routedAtMsById.has(initial.notification.id)) {
      routePress(initial.notification);
    }
  }

  return {
    routePress,
    subscribe(listener) {
      routeInitialPress();
      return relay.subscribe(listener);
    },
  };
}
