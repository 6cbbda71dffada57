import { AppState } from 'react-native';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from '../store/createAppStore';
import { connectivityChanged } from '../store/device/deviceSlice';
import { watchEntitlement } from '../store/entitlement/refreshEntitlement';
import {
  refreshApp,
  refreshLocally,
  refreshRemotely,
} from '../store/refreshApp';
import type { Ticker } from './createTicker';

/** Connects the store and the ticker to the OS's events while the UI is mounted. */
export function startAppLifecycle(
  store: AppStore,
  services: Services,
  ticker: Ticker,
): Unsubscribe {
  function handleForeground(): void {
    ticker.start();
    store.dispatch(refreshApp());
  }

  function handleClockChange(): void {
    if (AppState.currentState !== 'background') {
      ticker.start();
    }
    store.dispatch(refreshLocally());
  }

  function handleConnectivityChange(isOnline: boolean): void {
    const wasOnline = store.getState().device.isOnline;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline && !wasOnline) {
      store.dispatch(refreshRemotely());
    }
  }

  // A timer lets the first screen draw before any planning starts.
  const launchTimer = setTimeout(handleForeground);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      handleForeground();
    } else if (state === 'background') {
      ticker.stop();
    }
  });
  const subscriptions = [
    services.clock.subscribe(handleClockChange),
    services.connectivity.subscribe(handleConnectivityChange),
    store.dispatch(watchEntitlement()),
  ];

  return () => {
    clearTimeout(launchTimer);
    appStateSubscription.remove();
    subscriptions.forEach(unsubscribe => unsubscribe());
    ticker.stop();
  };
}
