import { version } from '../../package.json';
import type { Services } from '../../src/services/Services';
import type { StorageService } from '../../src/services/StorageService';
import { FakeAppearanceService } from './FakeAppearanceService';
import { FakeBackendService } from './FakeBackendService';
import { FakeBillingService } from './FakeBillingService';
import type { FakeClockService } from './FakeClockService';
import { FakeConnectivityService } from './FakeConnectivityService';
import { FakeLinkService } from './FakeLinkService';
import { FakeLiveCountdownService } from './FakeLiveCountdownService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakeShareService } from './FakeShareService';
import { FakeSoundService } from './FakeSoundService';
import { FakeTokenStore } from './FakeTokenStore';
import { fakeViews } from './fakeViews';
import { FakeWidgetService } from './FakeWidgetService';

export type FakeServices = Services & {
  appearance: FakeAppearanceService;
  backend: FakeBackendService;
  billing: FakeBillingService;
  clock: FakeClockService;
  connectivity: FakeConnectivityService;
  links: FakeLinkService;
  liveCountdown: FakeLiveCountdownService;
  notifications: FakeNotificationService;
  share: FakeShareService;
  sound: FakeSoundService;
  tokenStore: FakeTokenStore;
  widgets: FakeWidgetService;
};

export type FakeDevice = {
  clock: FakeClockService;
  storage: StorageService;
  locale: string;
  uses24HourClock: boolean;
};

export function createFakeServices({
  clock,
  storage,
  locale,
  uses24HourClock,
}: FakeDevice): FakeServices {
  const connectivity = new FakeConnectivityService();
  return {
    appearance: new FakeAppearanceService(),
    appVersion: version,
    backend: new FakeBackendService(connectivity),
    billing: new FakeBillingService(),
    clock,
    connectivity,
    links: new FakeLinkService(),
    liveCountdown: new FakeLiveCountdownService(),
    locale: {
      getLocales: () => [locale],
      uses24HourClock: () => uses24HourClock,
    },
    notifications: new FakeNotificationService(clock),
    share: new FakeShareService(),
    sound: new FakeSoundService(),
    storage,
    tokenStore: new FakeTokenStore(),
    views: fakeViews,
    widgets: new FakeWidgetService(),
  };
}
