import {
  addAlarm,
  createTestDevice,
  flushPromises,
  getAlarms,
  restartDevice,
} from '../../../test/createTestDevice';
import { createDraft, toIso } from '../../../test/fixtures';
import { refreshDeviceState } from '../device/refreshDeviceState';
import { entitlementReceived } from '../entitlement/entitlementSlice';
import { liveCountdownChanged } from '../preferencesSlice';
import { selectAlarms } from '../selectors';
import {
  changeSetting,
  createAlarm,
  deleteAlarm,
  saveAlarm,
} from '../userData/edits';
import {
  replanNotifications,
  requestNotificationPermission,
} from './replanNotifications';

const FREE = { tier: 'free', source: 'none' };
const PRO = { tier: 'pro', source: 'yearly' };

/** Dispatches `action` and waits for the store's listeners, without a replan of its own. */
async function dispatchAndWait({ store }, action) {
  await store.dispatch(action);
  await flushPromises();
}

/** Creates one NYSE opening alarm per offset, a second apart. */
async function createDeviceWithAlarms(offsets, options = {}) {
  const device = createTestDevice(options);
  const { clock } = device.services;
  for (const offsetMin of offsets) {
    clock.advanceTo(clock.getNowMs() + 1000);
    await dispatchAndWait(device, createAlarm(createDraft({ offsetMin })));
  }
  return device;
}

function deliverUntil({ services: { notifications } }, now) {
  notifications.advanceTo(Date.parse(now));
  return notifications.delivered.map(({ fireAtMs }) => toIso(fireAtMs));
}

describe('the queue follows', () => {
  test('a new alarm', async () => {
    const device = await createDeviceWithAlarms([5]);
    expect(deliverUntil(device, '2027-01-14')).toEqual([
      '2027-01-13T14:25:00Z',
    ]);
  });

  test('an edit', async () => {
    const device = await createDeviceWithAlarms([5]);
    const [alarm] = getAlarms(device);
    await dispatchAndWait(device, saveAlarm({ ...alarm, offsetMin: 120 }));
    expect(deliverUntil(device, '2027-01-14')).toEqual([
      '2027-01-13T12:30:00Z',
    ]);
  });

  test('a disabled alarm', async () => {
    const device = await createDeviceWithAlarms([5]);
    const [alarm] = getAlarms(device);
    await dispatchAndWait(device, saveAlarm({ ...alarm, enabled: false }));
    expect(device.services.notifications.pending).toEqual([]);
  });

  test('a deletion during a replan', async () => {
    const device = createTestDevice();
    addAlarm(device);
    await Promise.resolve();
    await dispatchAndWait(device, deleteAlarm(getAlarms(device)[0]));
    expect(device.services.notifications.pending).toEqual([]);
  });

  test('a change of zone, keeping the instant', async () => {
    const device = await createDeviceWithAlarms([5]);
    device.services.clock.setTimeZone('Asia/Kolkata');
    await dispatchAndWait(device, refreshDeviceState());
    expect(device.services.notifications.pending[0]).toMatchObject({
      fireAtMs: Date.parse('2027-01-13T14:25Z'),
      body: '20:00 your time · 09:30 in New York',
    });
  });

  test('a change of clock format', async () => {
    const device = await createDeviceWithAlarms([5]);
    await dispatchAndWait(device, changeSetting('use24h', false));
    expect(device.services.notifications.pending[0].body).toMatch(
      /^2:30\spm your time/,
    );
  });

  test('the live countdown, which takes four slots', async () => {
    const device = await createDeviceWithAlarms([5], { tier: 'pro' });
    await dispatchAndWait(device, liveCountdownChanged('XNYS'));
    expect(device.services.notifications.pending).toHaveLength(56);
  });
});

describe('delivery', () => {
  test('alerts a user in London at 18:00 on the day before the US clock change', async () => {
    const device = createTestDevice({ now: '2027-03-13T09:00:00Z' });
    await dispatchAndWait(device, changeSetting('dstAlerts', true));
    device.services.notifications.advanceTo(Date.parse('2027-03-13T23:00Z'));
    expect(device.services.notifications.delivered).toMatchObject([
      {
        fireAtMs: Date.parse('2027-03-13T18:00Z'),
        title: 'NYSE opens 1 hour earlier from Monday',
      },
    ]);
  });

  test('rings the second of two simultaneous alarms after the first triggers a replan', async () => {
    const device = await createDeviceWithAlarms([5, 5]);
    const { clock, notifications } = device.services;
    clock.advanceTo(Date.parse('2027-01-13T14:25:01Z'));
    notifications.deliver(notifications.pending[0]);
    await restartDevice(device).store.dispatch(replanNotifications());
    expect(deliverUntil(device, '2027-01-14')).toEqual([
      '2027-01-13T14:25:00Z',
      '2027-01-13T14:25:00Z',
    ]);
  });

  test('sends the test notification after five seconds', async () => {
    const device = createTestDevice();
    await dispatchAndWait(
      device,
      replanNotifications({ shouldSendTest: true }),
    );
    expect(deliverUntil(device, '2027-01-13')).toEqual([
      '2027-01-12T15:00:05Z',
    ]);
  });

  test('never exceeds 60 pending items while alarms are added', async () => {
    const { services } = await createDeviceWithAlarms([5, 10, 15, 20], {
      tier: 'pro',
    });
    expect(services.notifications.maxPendingCount).toBe(60);
  });

  test("leaves an alarm's updatedAt unchanged", async () => {
    const device = await createDeviceWithAlarms([5]);
    deliverUntil(device, '2027-01-20');
    await dispatchAndWait(device, replanNotifications());
    expect(getAlarms(device)[0].updatedAt).toBe('2027-01-12T15:00:01.000Z');
  });
});

describe('when Pro expires', () => {
  async function createExpiredDevice() {
    const device = await createDeviceWithAlarms([40, 30, 20, 10], {
      tier: 'pro',
    });
    await dispatchAndWait(device, changeSetting('digestTime', '07:00'));
    await dispatchAndWait(device, entitlementReceived(FREE));
    return device;
  }

  function listDeliveredTimes(device) {
    return deliverUntil(device, '2027-01-14').map(iso => iso.slice(11, 16));
  }

  test('only the three oldest alarms ring, without the digest', async () => {
    expect(listDeliveredTimes(await createExpiredDevice())).toEqual([
      '13:50',
      '14:00',
      '14:10',
    ]);
  });

  test('a suspended alarm stays enabled in storage', async () => {
    const { store } = restartDevice(await createExpiredDevice());
    expect(
      selectAlarms(store.getState()).map(({ enabled }) => enabled),
    ).toEqual([true, true, true, true]);
  });

  test('turning an active alarm off activates the next oldest', async () => {
    const device = await createExpiredDevice();
    const [oldest] = getAlarms(device);
    await dispatchAndWait(device, saveAlarm({ ...oldest, enabled: false }));
    expect(listDeliveredTimes(device)).toEqual(['14:00', '14:10', '14:20']);
  });

  test('a renewal restores everything', async () => {
    const device = await createExpiredDevice();
    await dispatchAndWait(device, entitlementReceived(PRO));
    expect(listDeliveredTimes(device)).toEqual([
      '07:00',
      '13:50',
      '14:00',
      '14:10',
      '14:20',
    ]);
  });
});

describe('recreation', () => {
  async function countScheduledItems(device) {
    const scheduleSpy = jest.spyOn(device.services.notifications, 'schedule');
    await dispatchAndWait(device, replanNotifications());
    return scheduleSpy.mock.calls.flat(2).length;
  }

  test('is skipped when nothing has changed', async () => {
    expect(await countScheduledItems(await createDeviceWithAlarms([5]))).toBe(
      0,
    );
  });

  test('happens in a new process', async () => {
    expect(
      await countScheduledItems(
        restartDevice(await createDeviceWithAlarms([5])),
      ),
    ).toBe(60);
  });

  test.each([{ status: 'denied' }, { canScheduleExactly: false }])(
    'happens when permissions change to %j',
    async change => {
      const device = await createDeviceWithAlarms([5]);
      Object.assign(device.services.notifications.permissions, change);
      expect(await countScheduledItems(device)).toBe(60);
    },
  );
});

describe('failures', () => {
  async function createDeviceWithRejection() {
    const device = createTestDevice();
    device.services.notifications.shouldReject = ({ fireAtMs }) =>
      fireAtMs === Date.parse('2027-01-13T14:25Z');
    await dispatchAndWait(device, createAlarm(createDraft()));
    return device;
  }

  test('one rejected item does not abort the rest', async () => {
    const { services } = await createDeviceWithRejection();
    expect(services.notifications.pending).toHaveLength(59);
  });

  test('a rejected item is reported', async () => {
    const { store } = await createDeviceWithRejection();
    expect(store.getState().notifications.hasFailed).toBe(true);
  });

  test('the next replan retries a rejected item', async () => {
    const device = await createDeviceWithRejection();
    device.services.notifications.shouldReject = () => false;
    await dispatchAndWait(device, replanNotifications());
    expect(deliverUntil(device, '2027-01-14')).toEqual([
      '2027-01-13T14:25:00Z',
    ]);
  });

  test('a failing service is reported', async () => {
    const device = createTestDevice();
    jest
      .spyOn(device.services.notifications, 'getPending')
      .mockRejectedValue(new Error('Unavailable'));
    await dispatchAndWait(device, replanNotifications());
    expect(device.store.getState().notifications.hasFailed).toBe(true);
  });
});

describe('requestNotificationPermission', () => {
  test.each(['granted', 'denied'])('records the answer %s', async answer => {
    const device = await createDeviceWithAlarms([5], {
      permission: 'undetermined',
    });
    device.services.notifications.promptAnswer = answer;
    await dispatchAndWait(device, requestNotificationPermission());
    expect(device.store.getState().notifications.permissions.status).toBe(
      answer,
    );
  });
});
