import {
  addAlarm,
  flushPromises,
  getAlarms,
  restartDevice,
} from '../../../test/createTestDevice';
import {
  createNetwork,
  dropPushResponse,
  interceptResponse,
  setOffset,
  signInDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { entitlementReceived } from '../entitlement/entitlementSlice';
import { replanNotifications } from '../notifications/replanNotifications';
import { selectSettings } from '../selectors';
import {
  changeSetting,
  deleteAlarm,
  saveAlarm,
  setReminder,
} from '../userData/edits';
import { selectQueuedCount, selectSyncStatus } from './selectSyncStatus';

let network, phone, tablet;

beforeEach(async () => {
  network = createNetwork();
  phone = await network.addSignedInDevice();
  tablet = await network.addSignedInDevice();
});

test('an edit is sent without being asked', async () => {
  addAlarm(phone, { exchangeId: 'XTKS' });
  await flushPromises();

  expect(network.getRecords().alarms).toMatchObject([{ exchangeId: 'XTKS' }]);
});

test('a burst of edits is sent in one request', async () => {
  const pushChanges = jest.spyOn(phone.services.backend, 'pushChanges');
  const fetchSyncState = jest.spyOn(phone.services.backend, 'fetchSyncState');

  [1, 2, 3].forEach(offsetMin => addAlarm(phone, { offsetMin }));
  await flushPromises();

  expect(fetchSyncState).toHaveBeenCalledTimes(1);
  expect(pushChanges).toHaveBeenCalledTimes(1);
});

test('an alarm from another device is scheduled', async () => {
  const scheduledBefore = await tablet.services.notifications.getPending();
  addAlarm(phone);

  await syncDevices(phone, tablet);
  await flushPromises();

  expect(scheduledBefore).toEqual([]);
  expect(await tablet.services.notifications.getPending()).not.toEqual([]);
});

test('settings merge field by field', async () => {
  phone.store.dispatch(changeSetting('theme', 3));
  tablet.store.dispatch(changeSetting('mode', 'dark'));

  await syncDevices(phone, tablet, phone);

  expect(selectSettings(phone.store.getState())).toMatchObject({
    theme: 3,
    mode: 'dark',
  });
});

test('untouched defaults are not uploaded', async () => {
  phone.store.dispatch(changeSetting('theme', 3));

  await syncDevices(phone);

  expect(Object.keys(network.getRecords().settings)).toEqual(['theme']);
});

test('a reminder toggle reaches the other device', async () => {
  phone.store.dispatch(setReminder('holiday:XNYS:2027-01-18', true));

  await syncDevices(phone, tablet);

  expect(selectSettings(tablet.store.getState()).reminders).toEqual({
    'holiday:XNYS:2027-01-18': true,
  });
});

test('a sync that changes nothing keeps the identity of the user data', async () => {
  addAlarm(phone);
  phone.store.dispatch(changeSetting('favoriteExchangeIds', ['XTKS']));
  phone.store.dispatch(setReminder('holiday:XNYS:2027-01-18', true));
  await syncDevices(phone);
  const { userData } = phone.store.getState();

  network.advanceTime();
  await syncDevices(phone);

  expect(phone.store.getState().userData).toBe(userData);
});

test('replanning queues no change', async () => {
  addAlarm(phone);
  await syncDevices(phone);

  await phone.store.dispatch(replanNotifications());

  expect(selectQueuedCount(phone.store.getState())).toBe(0);
});

test('an offline edit is sent after a restart', async () => {
  phone.services.connectivity.setOnline(false);
  addAlarm(phone);
  await syncDevices(phone);
  phone.services.connectivity.setOnline(true);

  await syncDevices(restartDevice(phone));

  expect(network.getRecords().alarms).toHaveLength(1);
});

test('a server that lost its records gets them back', async () => {
  addAlarm(phone);
  await syncDevices(phone);
  network.getRecords().alarms = [];

  await syncDevices(phone);

  expect(network.getRecords().alarms).toHaveLength(1);
});

describe('with an alarm on both devices', () => {
  let alarm;

  beforeEach(async () => {
    alarm = addAlarm(phone);
    await syncDevices(phone, tablet);
    network.advanceTime();
  });

  test('the later edit wins although it is sent first', async () => {
    phone.services.connectivity.setOnline(false);
    setOffset(phone, 10);
    await syncDevices(phone);
    network.advanceTime();
    setOffset(tablet, 20);
    await syncDevices(tablet);
    phone.services.connectivity.setOnline(true);

    await syncDevices(phone);

    expect(getAlarms(phone)).toMatchObject([{ offsetMin: 20 }]);
  });

  test('on a tie the device takes the server’s value', async () => {
    setOffset(tablet, 20);
    await syncDevices(tablet);
    setOffset(phone, 10);

    await syncDevices(phone);

    expect(getAlarms(phone)).toMatchObject([{ offsetMin: 20 }]);
  });

  test('an edit during a request is not overwritten by its response', async () => {
    interceptResponse(phone, 'pushChanges', () => setOffset(phone, 20));
    setOffset(phone, 10);

    await syncDevices(phone, phone, tablet);

    expect(getAlarms(tablet)).toMatchObject([{ offsetMin: 20 }]);
  });

  test('an edit beats the previous one, whose response was lost', async () => {
    dropPushResponse(phone);
    setOffset(phone, 10);
    await syncDevices(phone);
    setOffset(phone, 20);
    phone.services.connectivity.setOnline(true);

    await syncDevices(phone, tablet);

    expect(getAlarms(tablet)).toMatchObject([{ offsetMin: 20 }]);
  });

  test('retrying after a lost response does not restore a deleted alarm', async () => {
    dropPushResponse(phone);
    setOffset(phone, 10);
    await syncDevices(phone);
    network.advanceTime();
    tablet.store.dispatch(deleteAlarm(alarm));
    await syncDevices(tablet);
    network.advanceTime();
    // A clock that was set back makes the edit look new.
    phone.services.clock.setNowMs(Date.parse('2027-01-01T00:00:00Z'));
    phone.services.connectivity.setOnline(true);

    await syncDevices(phone);

    expect(getAlarms(phone)).toEqual([]);
  });

  test('Undo restores an alarm whose delete was synced in the same millisecond', async () => {
    phone.store.dispatch(deleteAlarm(alarm));
    await syncDevices(phone, tablet);

    phone.store.dispatch(saveAlarm(alarm));
    await syncDevices(phone, tablet);

    expect(getAlarms(tablet)).toMatchObject([{ id: alarm.id }]);
  });
});

describe('without Pro', () => {
  let freePhone;

  beforeEach(async () => {
    freePhone = network.addDevice({ tier: 'free' });
    addAlarm(freePhone);
    await signInDevice(freePhone);
  });

  test('nothing is sent', () => {
    expect(network.getRecords().alarms).toEqual([]);
    expect(selectSyncStatus(freePhone.store.getState())).toBe('paused');
  });

  test('an upgrade sends the queue', async () => {
    freePhone.store.dispatch(
      entitlementReceived({ tier: 'pro', source: 'monthly' }),
    );
    await flushPromises();

    expect(network.getRecords().alarms).toHaveLength(1);
  });
});
