import {
  addAlarm,
  getAlarms,
  restartDevice,
} from '../../../test/createTestDevice';
import {
  createNetwork,
  interceptResponse,
  signInDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { deleteAlarm } from '../userData/edits';
import { deleteAccount, signOut } from './signOut';

let network, phone;

const getSession = () => phone.store.getState().account.session;

beforeEach(async () => {
  network = createNetwork();
  phone = network.addDevice();
  addAlarm(phone);
  await signInDevice(phone);
});

describe('signing out', () => {
  test('removes the token from the keychain and the server', async () => {
    await phone.store.dispatch(signOut());

    expect(phone.services.tokenStore.token).toBeUndefined();
    expect(network.server.accountsByToken.size).toBe(0);
  });

  test('works offline', async () => {
    phone.services.connectivity.setOnline(false);

    await phone.store.dispatch(signOut());

    expect(getSession()).toBeNull();
    expect(phone.services.tokenStore.token).toBeUndefined();
  });

  test('keeps the alarms', async () => {
    await phone.store.dispatch(signOut());

    expect(getAlarms(phone)).toHaveLength(1);
  });

  test('during a request sends nothing more', async () => {
    interceptResponse(phone, 'fetchSyncState', () => {
      phone.store.dispatch(signOut());
    });

    addAlarm(phone);
    await syncDevices(phone);

    expect(network.getRecords().alarms).toHaveLength(1);
  });

  test('during a request discards the response', async () => {
    const tablet = await network.addSignedInDevice();
    tablet.store.dispatch(deleteAlarm(getAlarms(tablet)[0]));
    await syncDevices(tablet);
    interceptResponse(phone, 'fetchSyncState', () => {
      phone.store.dispatch(signOut());
    });

    await syncDevices(phone);

    expect(getAlarms(phone)).toHaveLength(1);
  });

  test('keeps queued edits for the next sign-in', async () => {
    addAlarm(phone);
    await phone.store.dispatch(signOut());

    await signInDevice(phone);

    expect(network.getRecords().alarms).toHaveLength(2);
  });
});

describe('deleting the account', () => {
  test('erases it on the server', async () => {
    await phone.store.dispatch(deleteAccount());

    expect(network.server.accountsByEmail.size).toBe(0);
  });

  test('ends the session', async () => {
    await phone.store.dispatch(deleteAccount());

    expect(getSession()).toBeNull();
  });

  test('keeps the alarms on the phone', async () => {
    await phone.store.dispatch(deleteAccount());

    expect(getAlarms(phone)).toHaveLength(1);
  });

  test('with a revoked token asks for a sign-in', async () => {
    network.server.accountsByToken.clear();

    await phone.store.dispatch(deleteAccount());

    expect(phone.store.getState().toast).toEqual({
      messageKey: 'account.deleteNeedsSignIn',
    });
  });
});

describe('a 401', () => {
  beforeEach(() => network.server.accountsByToken.clear());

  test('expires the session', async () => {
    await syncDevices(phone);

    expect(getSession().isExpired).toBe(true);
  });

  test('clears the token', async () => {
    await syncDevices(phone);

    expect(phone.services.tokenStore.token).toBeUndefined();
  });

  test('keeps the edit that met it for the next sign-in', async () => {
    addAlarm(phone);
    await syncDevices(phone);

    await signInDevice(phone);

    expect(network.getRecords().alarms).toHaveLength(2);
  });

  test('does not replace the Undo of a delete', async () => {
    phone.store.dispatch(deleteAlarm(getAlarms(phone)[0]));

    await syncDevices(phone);

    expect(phone.store.getState().toast.messageKey).toBe('alarms.deleted');
  });
});

describe('the keychain', () => {
  test('while locked does not end the session', async () => {
    phone.services.tokenStore.isLocked = true;
    addAlarm(phone);
    await syncDevices(phone);
    phone.services.tokenStore.isLocked = false;

    await syncDevices(phone);

    expect(network.getRecords().alarms).toHaveLength(2);
  });

  test('without a token, as after a restored backup, expires the session', async () => {
    phone.services.tokenStore.token = undefined;

    await syncDevices(phone);

    expect(getSession().isExpired).toBe(true);
  });

  test('loses a token that outlived a reinstall', async () => {
    phone.services.storage.values.clear();

    await syncDevices(restartDevice(phone));

    expect(phone.services.tokenStore.token).toBeUndefined();
  });

  test('loses its token later if it was locked during the sign-out', async () => {
    phone.services.tokenStore.isLocked = true;
    await phone.store.dispatch(signOut());
    phone.services.tokenStore.isLocked = false;

    await syncDevices(phone);

    expect(phone.services.tokenStore.token).toBeUndefined();
  });
});
