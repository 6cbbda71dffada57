import { Appearance } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import { createBackendService } from '../../api/createBackendService';
import NativeAppConfig from '../../specs/NativeAppConfig';
import NativeDeviceClock from '../../specs/NativeDeviceClock';
import type { ClockService } from '../ClockService';
import type { Services } from '../Services';
import { createNativeBillingService } from './createNativeBillingService';
import { createNativeConnectivityService } from './createNativeConnectivityService';
import {
  createNativeLinkService,
  type NativeLinkService,
} from './createNativeLinkService';
import { createNativeLiveCountdownService } from './createNativeLiveCountdownService';
import { createNativeShareService } from './createNativeShareService';
import { createNativeSoundService } from './createNativeSoundService';
import { createNativeTokenStore } from './createNativeTokenStore';
import { createNativeWidgetService } from './createNativeWidgetService';
import { NativeGradient } from './NativeGradient';
import { NativeTimePicker } from './NativeTimePicker';
import {
  createNotifeeService,
  type NotifeeService,
} from './notifee/createNotifeeService';

const clock: ClockService = {
  getNowMs: Date.now,
  getTimeZone: () => NativeDeviceClock.getTimeZone(),
  subscribe(listener) {
    const subscription = NativeDeviceClock.onClockChanged(listener);
    return () => subscription.remove();
  },
};

export function createNativeServices(): Services & {
  links: NativeLinkService;
  notifications: NotifeeService;
} {
  const mmkv = createMMKV();
  return {
    appearance: {
      setMode: mode =>
        Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
    },
    appVersion: NativeAppConfig.getAppVersion(),
    backend: createBackendService(NativeAppConfig.getServerUrl()),
    billing: createNativeBillingService(),
    clock,
    connectivity: createNativeConnectivityService(),
    links: createNativeLinkService(),
    liveCountdown: createNativeLiveCountdownService(),
    locale: {
      getLocales: () => getLocales().map(locale => locale.languageTag),
      uses24HourClock,
    },
    notifications: createNotifeeService(),
    share: createNativeShareService(),
    sound: createNativeSoundService(),
    storage: {
      getString: key => mmkv.getString(key),
      setString: (key, value) => mmkv.set(key, value),
    },
    tokenStore: createNativeTokenStore(),
    views: { Gradient: NativeGradient, TimePicker: NativeTimePicker },
    widgets: createNativeWidgetService(),
  };
}
