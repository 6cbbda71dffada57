import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { press, renderApp } from '../../../test/renderApp';

async function pinTokyo() {
  const device = await renderApp(createTestDevice(), 'bellhour://market/XTKS');
  await press('button', 'Pin to widget');
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('pinning a market sends it to the widgets', async () => {
  const { services } = await pinTokyo();

  expect(services.widgets.snapshot.pinnedExchangeId).toBe('XTKS');
});

test('pinning a market is confirmed', async () => {
  await pinTokyo();

  expect(
    screen.getByRole('heading', { name: 'TSE is pinned' }),
  ).toBeOnTheScreen();
});

test.each([
  ['ios', 'Tap Edit, then Add Widget.'],
  ['android', 'Tap Widgets.'],
])('the steps to add a widget are those of %s', async (platform, step) => {
  await renderApp(createTestDevice(), 'bellhour://market/XTKS');
  jest.replaceProperty(Platform, 'OS', platform);

  await press('button', 'Pin to widget');

  expect(screen.getByText(step)).toBeOnTheScreen();
});

test('the button of the pinned market says so', async () => {
  await pinTokyo();

  await press('button', 'Done');

  expect(screen.getByRole('button', { name: 'Pinned' })).toBeOnTheScreen();
});
