import {
  createTestDevice,
  flushPromises,
  restartDevice,
} from '../../../test/createTestDevice';
import { FREE_ENTITLEMENT } from '../../domain/entitlement/entitlement';
import { entitlementReceived } from '../entitlement/entitlementSlice';
import { liveCountdownChanged } from '../preferencesSlice';
import { changeSetting } from '../userData/edits';
import { startLiveCountdown } from './startLiveCountdown';
import { updateSurfaces } from './updateSurfaces';

/** Waits for the work that a change has started, without asking for an update. */
function waitForSurfaces(store) {
  return store.dispatch((_dispatch, _getState, { queues }) =>
    queues.surfaces(async () => {}),
  );
}

async function launchDevice(options) {
  const device = createTestDevice(options);
  await device.store.dispatch(updateSurfaces());
  return device;
}

async function launchWithCountdown() {
  const device = await launchDevice({ tier: 'pro' });
  await device.store.dispatch(startLiveCountdown('XNYS'));
  return device;
}

async function updateAt({ services, store }, isoTime) {
  services.clock.advanceTo(Date.parse(isoTime));
  await store.dispatch(updateSurfaces());
}

describe('the snapshot', () => {
  test('is published once while nothing changes', async () => {
    const device = await launchDevice();

    await updateAt(device, '2027-01-12T23:59:00Z');

    expect(device.services.widgets.publishCount).toBe(1);
  });

  test.each(['2027-01-13T00:00:00Z', '2027-01-05T00:00:00Z'])(
    'is rebuilt when the clock reads %s',
    async isoTime => {
      const device = await launchDevice();

      await updateAt(device, isoTime);

      expect(device.services.widgets.snapshot.generatedAt).toBe(
        Date.parse(isoTime) / 1000,
      );
    },
  );

  test('follows a new pin', async () => {
    const { services, store } = await launchDevice();

    store.dispatch(changeSetting('pinnedExchangeId', 'XTKS'));
    await waitForSurfaces(store);

    expect(services.widgets.snapshot.pinnedExchangeId).toBe('XTKS');
  });

  test('ignores a setting that it does not show', async () => {
    const { services, store } = await launchDevice();

    store.dispatch(changeSetting('dstAlerts', true));
    await waitForSurfaces(store);

    expect(services.widgets.publishCount).toBe(1);
  });

  test('waits for the JavaScript thread to be idle', async () => {
    const { services, store } = createTestDevice();
    services.widgets.waitUntilIdle = () => new Promise(() => {});

    store.dispatch(updateSurfaces());
    await flushPromises();

    expect(services.widgets.publishCount).toBe(0);
  });

  test('is published on the next refresh after a failure', async () => {
    const { services, store } = createTestDevice();
    services.widgets.shouldFail = true;
    await store.dispatch(updateSurfaces());

    services.widgets.shouldFail = false;
    await store.dispatch(updateSurfaces());

    expect(services.widgets.publishCount).toBe(1);
  });
});

describe('the live countdown', () => {
  test('plans the current countdown and one for each reserved slot', async () => {
    const { services } = await launchWithCountdown();

    expect(services.liveCountdown.countdowns).toHaveLength(5);
  });

  test('is not shown again by a refresh a second later', async () => {
    const device = await launchWithCountdown();

    await updateAt(device, '2027-01-12T15:00:01Z');

    expect(device.services.liveCountdown.showCount).toBe(1);
  });

  test('is shown again later, since the OS may have ended it', async () => {
    const device = await launchWithCountdown();

    await updateAt(device, '2027-01-12T15:01:00Z');

    expect(device.services.liveCountdown.showCount).toBe(2);
  });

  test('moves on after its target, in a new process too', async () => {
    const device = restartDevice(await launchWithCountdown());

    await updateAt(device, '2027-01-12T21:00:00Z');

    expect(device.services.liveCountdown.countdowns[0].subtitle).toBe(
      'Opens 14:30',
    );
  });

  test('ends when it is turned off', async () => {
    const { services, store } = await launchWithCountdown();

    store.dispatch(liveCountdownChanged(null));
    await waitForSurfaces(store);

    expect(services.liveCountdown.countdowns).toEqual([]);
  });

  test('ends when Pro expires', async () => {
    const { services, store } = await launchWithCountdown();

    store.dispatch(entitlementReceived(FREE_ENTITLEMENT));
    await waitForSurfaces(store);

    expect(services.liveCountdown.countdowns).toEqual([]);
  });

  test('turns off when Pro expires', async () => {
    const { store } = await launchWithCountdown();

    store.dispatch(entitlementReceived(FREE_ENTITLEMENT));
    await waitForSurfaces(store);

    expect(store.getState().preferences.liveCountdownExchangeId).toBeNull();
  });

  test('stays on when a background update is refused', async () => {
    const device = await launchWithCountdown();

    device.services.liveCountdown.shouldRefuse = true;
    await updateAt(device, '2027-01-12T21:00:00Z');

    expect(device.store.getState().preferences.liveCountdownExchangeId).toBe(
      'XNYS',
    );
  });

  test('does not start when the native call fails', async () => {
    const { services, store } = await launchDevice({ tier: 'pro' });
    services.liveCountdown.show = () => Promise.reject(new Error('failed'));

    expect(await store.dispatch(startLiveCountdown('XNYS'))).toBe(false);
  });

  test('needs no notification permission as a Live Activity', async () => {
    const { services, store } = await launchDevice({
      tier: 'pro',
      permission: 'denied',
    });
    services.liveCountdown.needsNotificationPermission = false;

    expect(await store.dispatch(startLiveCountdown('XNYS'))).toBe(true);
  });
});
