import { addAlarm, getAlarms } from '../../../test/createTestDevice';
import {
  createCredentials,
  createNetwork,
  EMAIL,
  signInDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { deleteAlarm } from '../userData/edits';
import { hasOtherAccountData, signIn } from './signIn';
import { signOut } from './signOut';

const OTHER_EMAIL = 'other@example.com';

let network, phone;

function needsConfirmation(email) {
  const { accountId } = createCredentials(phone, email);
  return hasOtherAccountData(phone.store.getState(), accountId);
}

beforeEach(() => {
  network = createNetwork();
  phone = network.addDevice();
  addAlarm(phone, { exchangeId: 'XTKS' });
});

test('the first sign-in needs no confirmation', () => {
  expect(needsConfirmation(EMAIL)).toBe(false);
});

test('signing in merges the local alarms with the account’s', async () => {
  const tablet = await network.addSignedInDevice();
  addAlarm(tablet, { exchangeId: 'XLON' });
  await syncDevices(tablet);

  await signInDevice(phone);

  expect(network.getRecords().alarms).toMatchObject([
    { exchangeId: 'XLON' },
    { exchangeId: 'XTKS' },
  ]);
});

test('the token is not written to the stored state', async () => {
  await signInDevice(phone);

  expect(phone.services.storage.getString('state')).not.toContain(
    `"${phone.services.tokenStore.token}"`,
  );
});

test('a keychain failure leaves the user signed out', async () => {
  phone.services.tokenStore.isLocked = true;

  await expect(signInDevice(phone)).rejects.toThrow('locked');

  expect(phone.store.getState().account.session).toBeNull();
});

describe('after signing out', () => {
  beforeEach(async () => {
    const tablet = network.addDevice();
    addAlarm(tablet, { exchangeId: 'XLON' });
    await signInDevice(tablet, OTHER_EMAIL);
    await signInDevice(phone);
    await phone.store.dispatch(signOut());
  });

  test('the same account needs no confirmation', () => {
    expect(needsConfirmation(EMAIL)).toBe(false);
  });

  test('signing in removes the sign-out message', async () => {
    await signInDevice(phone);

    expect(phone.store.getState().toast).toBeNull();
  });

  test('another account needs confirmation', () => {
    expect(needsConfirmation(OTHER_EMAIL)).toBe(true);
  });

  test('another account needs no confirmation if the phone is empty', () => {
    phone.store.dispatch(deleteAlarm(getAlarms(phone)[0]));

    expect(needsConfirmation(OTHER_EMAIL)).toBe(false);
  });

  test('merging uploads alarms that the previous account had acknowledged', async () => {
    await signInDevice(phone, OTHER_EMAIL, 'merge');

    expect(network.getRecords(OTHER_EMAIL).alarms).toHaveLength(2);
  });

  test('merging carries no delete into the other account', async () => {
    phone.store.dispatch(deleteAlarm(getAlarms(phone)[0]));

    await signInDevice(phone, OTHER_EMAIL, 'merge');

    expect(network.getRecords(OTHER_EMAIL).deletedAlarms).toEqual([]);
  });

  test('replacing leaves only the other account’s alarms', async () => {
    await signInDevice(phone, OTHER_EMAIL, 'replace');

    expect(getAlarms(phone)).toMatchObject([{ exchangeId: 'XLON' }]);
  });

  test('replacing while offline keeps the local alarms', async () => {
    const credentials = createCredentials(phone, OTHER_EMAIL);
    phone.services.connectivity.setOnline(false);

    await expect(
      phone.store.dispatch(signIn(OTHER_EMAIL, credentials, 'replace')),
    ).rejects.toMatchObject({ code: 'unreachable' });

    expect(getAlarms(phone)).toMatchObject([{ exchangeId: 'XTKS' }]);
  });
});
