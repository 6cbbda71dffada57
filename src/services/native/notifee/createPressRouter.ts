import notifee, { type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../../Unsubscribe';
import { createUrlRelay } from '../createUrlRelay';

export type PressRouter = {
  routePress(notification: Notification | undefined): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

export function createPressRouter(): PressRouter {
  const relay = createUrlRelay();
  const routedIds = new Set<string | undefined>();

  function routePress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url === 'string') {
      routedIds.add(notification?.id);
      relay.emit(url);
    }
  }

  /** A launch tap can also arrive as an event, and Android can replay it. */
  async function routeInitialPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && !routedIds.has(initial.notification.id)) {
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
