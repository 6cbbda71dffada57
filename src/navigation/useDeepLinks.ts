import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { getDeepLinkAction } from './getDeepLinkAction';
import type { RootParams } from './types';

/** Follows links and notification taps. Both services hold one from a cold start. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootParams>,
  isReady: boolean,
): void {
  const { links, notifications } = useServices();
  const store = useAppStore();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const openUrl = (url: string): void =>
      navigation.dispatch(getDeepLinkAction(url, store.getState()));
    const subscriptions = [
      links.subscribe(openUrl),
      notifications.subscribeToPresses(openUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isReady, links, navigation, notifications, store]);
}
