import { createFakeServices } from '../dev/fakes/createFakeServices';
import { FakeClockService } from '../dev/fakes/FakeClockService';
import { FakeStorageService } from '../dev/fakes/FakeStorageService';
import { createAppStore } from '../src/store/createAppStore';
import { entitlementReceived } from '../src/store/entitlement/entitlementSlice';
import { createAlarm } from '../src/store/userData/edits';
import { createDraft } from './fixtures';

/** Fake services on a stopped clock: Tuesday 12 January 2027, 15:00 in London. */
export function createTestServices({
  now = '2027-01-12T15:00:00Z',
  timeZone = 'Europe/London',
  locale = 'en-GB',
  uses24HourClock = true,
  tier = 'free',
  permission = 'granted',
} = {}) {
  const clock = new FakeClockService(timeZone, () => Date.parse(now));
  const services = createFakeServices({
    clock,
    storage: new FakeStorageService(),
    locale,
    uses24HourClock,
  });
  services.notifications.permissions.status = permission;
  services.billing.setTier(tier);
  return services;
}

/** The real store on fake services, without any UI. */
export function createTestDevice(options = {}) {
  const services = createTestServices(options);
  const store = createAppStore(services);
  if (options.tier === 'pro') {
    store.dispatch(entitlementReceived({ tier: 'pro', source: 'yearly' }));
  }
  return { services, store };
}

/** A new process on the same device: storage and the OS's state remain. */
export function restartDevice({ services }) {
  return { services, store: createAppStore(services) };
}

export function getAlarms({ store }) {
  return store.getState().userData.alarms;
}

export function addAlarm(device, overrides = {}) {
  device.store.dispatch(createAlarm(createDraft(overrides)));
  return getAlarms(device).at(-1);
}

/** Waits for every pending promise callback, such as the store's listeners. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
