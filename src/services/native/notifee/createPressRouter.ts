import notifee, { type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../../Unsubscribe';

export type PressRouter = {
  routePress(notification: Notification | undefined): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

/** Holds the latest tap until navigation is ready to follow its link. */
export function createPressRouter(): PressRouter {
  const routedIds = new Set<string | undefined>();
  let listener: ((url: string) => void) | undefined;
  let heldUrl: string | undefined;

  function routePress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string') {
      return;
    }
    routedIds.add(notification?.id);
    heldUrl = listener ? undefined : url;
    listener?.(url);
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
    subscribe(newListener) {
      listener = newListener;
      if (heldUrl) {
        newListener(heldUrl);
        heldUrl = undefined;
      }
      routeInitialPress();
      return () => {
        listener = undefined;
      };
    },
  };
}
