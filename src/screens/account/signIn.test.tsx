import { fireEvent, screen } from '@testing-library/react-native';
import { addAlarm, getAlarms } from '../../../test/createTestDevice';
import {
  advanceTo,
  flushEffects,
  press,
  renderApp,
} from '../../../test/renderApp';
import { createNetwork, EMAIL, signInDevice } from '../../../test/syncDevices';
import { BackendError } from '../../services/BackendService';
import { signOut } from '../../store/sync/signOut';

let network, phone;

async function openSignIn() {
  await renderApp(phone, 'bellhour://settings');
  await press('button', /Sign in to sync/);
}

async function requestCode(text = EMAIL) {
  await openSignIn();
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  await press('button', 'Send code');
}

async function enterCode(text = network.server.codesByEmail.get(EMAIL)) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await flushEffects();
}

function limitCodeRequests(retryAfterSeconds) {
  jest
    .spyOn(phone.services.backend, 'requestCode')
    .mockRejectedValue(new BackendError('rate_limited', { retryAfterSeconds }));
}

beforeEach(() => {
  network = createNetwork();
  phone = network.addDevice();
});

test('an address with capitals and spaces signs in and syncs', async () => {
  await requestCode(' Trader@Example.COM ');

  await enterCode();

  expect(screen.getByText('Synced 15:00')).toBeOnTheScreen();
});

test('a code pasted with a space closes the sign-in', async () => {
  await requestCode();

  await enterCode(network.server.codesByEmail.get(EMAIL).replace(/.../, '$& '));

  expect(screen.queryByText('Enter your code')).toBeNull();
});

test('markup in the address stays text', async () => {
  await requestCode("o'neil&<emphasis>@example.com");

  expect(screen.getByText("o'neil&<emphasis>@example.com")).toBeOnTheScreen();
});

test('an invalid address is explained', async () => {
  await requestCode('trader');

  expect(screen.getByText(/Enter an address such as/)).toBeOnTheScreen();
});

test('offline, the address stays and the cause is shown', async () => {
  phone.services.connectivity.setOnline(false);

  await requestCode();

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test.each([
  [42, '1 minute'],
  [1500, '25 minutes'],
  [80_000, '23 hours'],
])('a rate limit of %i seconds reads as %s', async (seconds, duration) => {
  limitCodeRequests(seconds);

  await requestCode();

  expect(
    screen.getByText(`Too many tries. Try again in ${duration}.`),
  ).toBeOnTheScreen();
});

test('an earlier code can be entered while rate limited', async () => {
  limitCodeRequests(42);
  await requestCode();

  await press('button', 'I already have a code');

  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test('a wrong code is explained', async () => {
  await requestCode();

  await enterCode('000000');

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('a wrong code is cleared', async () => {
  await requestCode();

  await enterCode('000000');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code entered offline can be submitted again', async () => {
  await requestCode();
  phone.services.connectivity.setOnline(false);
  await enterCode();
  phone.services.connectivity.setOnline(true);

  await press('button', 'Sign in');

  expect(screen.getByText('Synced 15:00')).toBeOnTheScreen();
});

test('the time until a new code counts down', async () => {
  await requestCode();

  await advanceTo(phone, '2027-01-12T15:00:18Z');

  expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
});

test('a new code can be sent after a minute', async () => {
  await requestCode();
  const firstCode = network.server.codesByEmail.get(EMAIL);
  await advanceTo(phone, '2027-01-12T15:01:00Z');

  await press('button', 'Send a new code');

  expect(network.server.codesByEmail.get(EMAIL)).not.toBe(firstCode);
});

describe('with alarms from another account', () => {
  beforeEach(async () => {
    addAlarm(phone);
    await signInDevice(phone, 'other@example.com');
    await phone.store.dispatch(signOut());
    await requestCode();
    await enterCode();
  });

  test('nothing is uploaded before the user answers', () => {
    expect(screen.getByText('Switch accounts?')).toBeOnTheScreen();
    expect(network.getRecords().alarms).toEqual([]);
  });

  test('they are added by default', async () => {
    await press('button', 'Switch account');

    expect(network.getRecords().alarms).toHaveLength(1);
  });

  test('they can be removed from the phone', async () => {
    await press('radio', /Remove them/);
    await press('button', 'Switch account');

    expect(getAlarms(phone)).toEqual([]);
  });

  test('cancelling revokes the new token', async () => {
    await press('button', 'Cancel');

    expect(network.server.accountsByToken.size).toBe(0);
  });

  test('cancelling leaves the user signed out', async () => {
    await press('button', 'Cancel');

    expect(
      screen.getByRole('button', { name: /Sign in to sync/ }),
    ).toBeOnTheScreen();
  });
});
