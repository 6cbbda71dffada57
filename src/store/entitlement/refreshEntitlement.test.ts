import {
  addAlarm,
  createTestDevice,
  restartDevice,
} from '../../../test/createTestDevice';
import { refreshApp } from '../refreshApp';
import { selectAlarms, selectIsPro, selectSettings } from '../selectors';
import { changeSetting } from '../userData/edits';
import { refreshEntitlement, watchEntitlement } from './refreshEntitlement';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A subscriber with theme 5, the digest, and five alarms created a second apart. */
async function createSubscriberDevice() {
  const device = createTestDevice({ tier: 'pro' });
  const { store, services } = device;
  for (const offsetMin of [5, 10, 15, 20, 25]) {
    addAlarm(device, { offsetMin });
    services.clock.advanceTo(services.clock.getNowMs() + 1000);
  }
  store.dispatch(changeSetting('theme', 5));
  store.dispatch(changeSetting('digestTime', '07:00'));
  store.dispatch(watchEntitlement());
  await store.dispatch(refreshApp());
  return device;
}

async function setStoreTier({ services }, tier) {
  services.billing.setTier(tier);
  await jest.advanceTimersByTimeAsync(1000);
}

function getPendingTimesOn13January({ services }) {
  return services.notifications.pending
    .map(({ fireAtMs }) => new Date(fireAtMs).toISOString())
    .filter(timestamp => timestamp.startsWith('2027-01-13'))
    .map(timestamp => timestamp.slice(11, 16));
}

describe('expiry', () => {
  test('leaves only the three oldest alarms scheduled', async () => {
    const device = await createSubscriberDevice();

    await setStoreTier(device, 'free');

    expect(getPendingTimesOn13January(device)).toEqual([
      '14:15',
      '14:20',
      '14:25',
    ]);
  });

  test('changes no stored alarm', async () => {
    const device = await createSubscriberDevice();
    const expectedAlarms = selectAlarms(device.store.getState());

    await setStoreTier(device, 'free');

    const { store } = restartDevice(device);
    expect(selectAlarms(store.getState())).toEqual(expectedAlarms);
  });

  test('falls back to the first theme', async () => {
    const device = await createSubscriberDevice();

    await setStoreTier(device, 'free');

    expect(selectSettings(device.store.getState()).theme).toBe(1);
  });

  test('that the store did not announce applies on the next foreground', async () => {
    const { store, services } = await createSubscriberDevice();
    services.billing.outcome = 'expire';

    await store.dispatch(refreshApp());

    expect(selectIsPro(store.getState())).toBe(false);
  });
});

describe('renewal', () => {
  test('schedules the digest and every alarm again', async () => {
    const device = await createSubscriberDevice();
    await setStoreTier(device, 'free');

    await setStoreTier(device, 'pro');

    expect(getPendingTimesOn13January(device)).toEqual([
      '07:00',
      '14:05',
      '14:10',
      '14:15',
      '14:20',
      '14:25',
    ]);
  });

  test('brings the chosen theme back', async () => {
    const device = await createSubscriberDevice();
    await setStoreTier(device, 'free');

    await setStoreTier(device, 'pro');

    expect(selectSettings(device.store.getState()).theme).toBe(5);
  });
});

test('Pro survives a restart without the store, even past expiresAt', async () => {
  const device = createTestDevice();
  const entitlement = {
    tier: 'pro',
    source: 'monthly',
    expiresAt: '2027-01-13T00:00:00.000Z',
  };
  device.services.billing.entitlement = entitlement;
  await device.store.dispatch(refreshEntitlement());
  device.services.billing.outcome = 'unreachable';
  device.services.clock.advanceTo(Date.parse('2027-02-01T00:00:00Z'));

  const { store } = restartDevice(device);
  await store.dispatch(refreshApp());

  expect(store.getState().entitlement).toEqual(entitlement);
});

test('a query that hangs keeps Pro', async () => {
  const { store, services } = createTestDevice({ tier: 'pro' });
  services.billing.outcome = 'hang';

  const refresh = store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(15_000);
  await refresh;

  expect(selectIsPro(store.getState())).toBe(true);
});

test('an unchanged entitlement keeps its identity', async () => {
  const { store } = createTestDevice({ tier: 'pro' });
  const expectedEntitlement = store.getState().entitlement;

  await store.dispatch(refreshEntitlement());

  expect(store.getState().entitlement).toBe(expectedEntitlement);
});
