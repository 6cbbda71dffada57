import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  addAlarm,
  createTestDevice,
  restartDevice,
} from '../../test/createTestDevice';
import {
  advanceTo,
  flushEffects,
  openLink,
  press,
  renderApp,
} from '../../test/renderApp';
import { builtInBundle } from '../domain/schedule/builtInBundle';
import { selectBundle } from '../store/schedule/scheduleSlice';

async function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  act(() => listener(state));
  await flushEffects();
}

function getLondonRow() {
  return screen.getByRole('button', { name: /^LSE is / });
}

describe('deep links', () => {
  test.each([
    ['bellhour://alarms', 'Alarms'],
    ['bellhour://trading-day', 'Trading Day'],
    ['bellhour://calendar', 'Calendar'],
    ['bellhour://settings/', 'Settings'],
  ])('%s selects the %s tab', async (url, tab) => {
    await renderApp(createTestDevice(), url);

    expect(screen.getByRole('button', { name: tab })).toBeSelected();
  });

  test.each([
    'bellhour://nowhere',
    'bellhour://market/XXXX',
    'bellhour://market',
    'bellhour://%',
  ])('%s lands on Markets', async url => {
    const device = await renderApp(createTestDevice(), 'bellhour://alarms');

    await openLink(device, url);

    expect(screen.getByRole('button', { name: 'Markets' })).toBeSelected();
  });

  test('an exchange id is read in any case', async () => {
    await renderApp(createTestDevice(), 'bellhour://Market/xtks');

    expect(screen.getByText('Tokyo Stock Exchange · JPY')).toBeOnTheScreen();
  });

  test('Back leads from a linked market to Markets', async () => {
    await renderApp(createTestDevice(), 'bellhour://market/XTKS');

    await press('button', 'Back');

    expect(screen.getByRole('button', { name: 'Markets' })).toBeSelected();
  });

  test('openNow=true turns the filter on', async () => {
    await renderApp(createTestDevice(), 'bellhour://markets?openNow=true');

    expect(screen.getByRole('checkbox', { name: 'Open now' })).toBeChecked();
  });
});

describe('lifecycle', () => {
  test('the clock stops in the background', async () => {
    const device = await renderApp();
    await changeAppState('background');

    await advanceTo(device, '2027-01-12T15:00:30Z');

    expect(getLondonRow()).toHaveTextContent(/1:30:00/);
  });

  test('statuses are current as soon as the app returns', async () => {
    const device = await renderApp();
    await changeAppState('background');
    await advanceTo(device, '2027-01-12T20:00:00Z');

    await changeAppState('active');

    expect(getLondonRow()).toHaveTextContent(/Closed12:00:00/);
  });

  test('a permission granted in the system settings is noticed on return', async () => {
    const device = createTestDevice({ permission: 'denied' });
    addAlarm(device);
    await renderApp(device, 'bellhour://alarms');
    device.services.notifications.permissions.status = 'granted';

    await changeAppState('active');

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  test('a newer bundle is fetched when the connection returns', async () => {
    const device = createTestDevice();
    device.services.connectivity.setOnline(false);
    device.services.backend.bundleJson = JSON.stringify({
      ...builtInBundle,
      version: 999,
    });
    await renderApp(device);

    act(() => device.services.connectivity.setOnline(true));
    await flushEffects();

    expect(selectBundle(device.store.getState()).version).toBe(999);
  });
});

test('unreadable stored state is reported at launch', async () => {
  const device = createTestDevice();
  device.services.storage.setString('state', '{"formatVersion":');

  await renderApp(restartDevice(device));

  expect(
    screen.getByText(/couldn’t be read, so Bellhour started fresh/),
  ).toBeOnTheScreen();
});

test('"Try again" recovers from a render error', async () => {
  const device = createTestDevice();
  const { views } = device.services;
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  device.services.views = { ...views, Gradient: undefined };
  await renderApp(device);
  consoleError.mockRestore();
  device.services.views = views;

  await press('button', 'Try again');

  expect(getLondonRow()).toBeOnTheScreen();
});
