import { act, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { flushEffects, press, renderApp } from '../../../test/renderApp';
import { liveCountdownChanged } from '../../store/preferencesSlice';
import { refreshLocally } from '../../store/refreshApp';

const SWITCH_NAME = /^Live countdown/;

function openNyse(options = {}) {
  return renderApp(
    createTestDevice({ tier: 'pro', ...options }),
    'bellhour://market/XNYS',
  );
}

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

test('the switch starts the countdown', async () => {
  const { services } = await openNyse();

  await press('switch', SWITCH_NAME);

  expect(getSwitch()).toBeChecked();
  expect(services.liveCountdown.countdowns[0].title).toBe('NYSE is open');
});

test('a second press ends it', async () => {
  const { services } = await openNyse();

  await press('switch', SWITCH_NAME);
  await press('switch', SWITCH_NAME);

  expect(services.liveCountdown.countdowns).toEqual([]);
});

test('a free user gets the paywall instead', async () => {
  const { services } = await openNyse({ tier: 'free' });

  await press('switch', SWITCH_NAME);

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(services.liveCountdown.countdowns).toEqual([]);
});

test('the switch asks for notification permission first', async () => {
  const { services } = await openNyse({ permission: 'undetermined' });

  await press('switch', SWITCH_NAME);

  expect(services.notifications.permissions.status).toBe('granted');
  expect(getSwitch()).toBeChecked();
});

test('a denied permission leads to the settings', async () => {
  const { services } = await openNyse({ permission: 'denied' });

  await press('switch', SWITCH_NAME);
  await press('button', 'Open settings');

  expect(services.notifications.openedSettingsPages).toEqual(['notifications']);
});

describe('a refusal by the system', () => {
  beforeEach(async () => {
    const { services } = await openNyse();
    services.liveCountdown.needsNotificationPermission = false;
    services.liveCountdown.shouldRefuse = true;
    await press('switch', SWITCH_NAME);
  });

  test('is explained', () => {
    expect(screen.getByText(/^Turn on Live Activities/)).toBeOnTheScreen();
  });

  test('leaves the switch off', async () => {
    await press('button', 'Not now');

    expect(getSwitch()).not.toBeChecked();
  });
});

test('the row names the market whose countdown it would replace', async () => {
  const { store } = await openNyse();

  act(() => {
    store.dispatch(liveCountdownChanged('XLON'));
  });
  await flushEffects();

  expect(
    screen.getByText('Replaces LSE on your lock screen'),
  ).toBeOnTheScreen();
});

test('the row says when a revoked permission hides the countdown', async () => {
  const { services, store } = await openNyse();
  await press('switch', SWITCH_NAME);

  services.notifications.permissions.status = 'denied';
  await act(() => store.dispatch(refreshLocally()));

  expect(
    screen.getByText('Hidden until you allow notifications'),
  ).toBeOnTheScreen();
});
