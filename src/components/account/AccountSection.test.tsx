import { act, screen } from '@testing-library/react-native';
import { addAlarm } from '../../../test/createTestDevice';
import { flushEffects, press, renderApp } from '../../../test/renderApp';
import { createNetwork, EMAIL } from '../../../test/syncDevices';

const SETTINGS_URL = 'bellhour://settings';

let network;

async function renderSignedIn(options = {}) {
  return renderApp(await network.addSignedInDevice(options), SETTINGS_URL);
}

async function setOnline({ services }, isOnline) {
  act(() => services.connectivity.setOnline(isOnline));
  await flushEffects();
}

beforeEach(() => {
  network = createNetwork();
});

test('a free user who asks for sync gets the Paywall', async () => {
  await renderApp(network.addDevice({ tier: 'free' }), SETTINGS_URL);

  await press('button', /Sign in to sync/);

  expect(screen.getByRole('radio', { name: /Lifetime/ })).toBeOnTheScreen();
});

test('a running sync is shown', async () => {
  const { services } = await renderSignedIn();
  services.backend.beforeResponse = () => new Promise(() => {});

  await press('button', 'Sync now');

  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

describe('an offline edit', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderSignedIn();
    await setOnline(phone, false);
    act(() => {
      addAlarm(phone);
    });
    await flushEffects();
  });

  test('is shown as waiting', () => {
    expect(
      screen.getByText('1 change is waiting for a connection'),
    ).toBeOnTheScreen();
  });

  test('is sent when the connection returns', async () => {
    await setOnline(phone, true);

    expect(network.getRecords().alarms).toHaveLength(1);
  });
});

test('after a 401 the prompt opens sign-in with the address filled in', async () => {
  await renderSignedIn();
  network.server.accountsByToken.clear();
  await press('button', 'Sync now');

  await press('button', 'Sign in');

  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('a user without Pro can sign out', async () => {
  await renderSignedIn({ tier: 'free' });

  await press('button', /Sign out/);

  expect(screen.queryByText(EMAIL)).toBeNull();
  expect(network.server.accountsByToken.size).toBe(0);
});

test('a user without Pro can delete the account', async () => {
  await renderSignedIn({ tier: 'free' });
  await press('button', 'Delete account');

  await press('button', 'Delete for good');

  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  expect(network.server.accountsByEmail.size).toBe(0);
});

test('cancelling the confirmation keeps the account', async () => {
  await renderSignedIn();
  await press('button', 'Delete account');

  await press('button', 'Cancel');

  expect(network.server.accountsByEmail.size).toBe(1);
});

test('a failed deletion is shown in the confirmation', async () => {
  await setOnline(await renderSignedIn(), false);
  await press('button', 'Delete account');

  await press('button', 'Delete for good');

  expect(screen.getByText(/Couldn’t reach Bellhour/)).toBeOnTheScreen();
});
