import notifee from '@notifee/react-native';
import { createPressRouter } from './createPressRouter';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MARKET_URL = 'bellhour://market/XNYS';
const notification = { id: 'test', data: { url: MARKET_URL } };

async function subscribeUrls(router, initial = null) {
  notifee.getInitialNotification.mockResolvedValue(initial);
  const urls = [];
  router.subscribe(url => urls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return urls;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens the link of the notification that launched the app', async () => {
  const urls = await subscribeUrls(createPressRouter(), { notification });

  expect(urls).toEqual([MARKET_URL]);
});

test('opens a launch tap once when its event comes first', async () => {
  const router = createPressRouter();
  router.routePress(notification);

  expect(await subscribeUrls(router, { notification })).toEqual([MARKET_URL]);
});

test('opens a launch tap once when its event comes a second later', async () => {
  const router = createPressRouter();
  const urls = await subscribeUrls(router, { notification });

  jest.advanceTimersByTime(1000);
  router.routePress(notification);

  expect(urls).toEqual([MARKET_URL]);
});

test('opens a later tap on a notification with the same id', async () => {
  const router = createPressRouter();
  const urls = await subscribeUrls(router, { notification });

  jest.advanceTimersByTime(10_000);
  router.routePress(notification);

  expect(urls).toEqual([MARKET_URL, MARKET_URL]);
});

test('ignores an old tap that Android reports to a new activity', async () => {
  const router = createPressRouter();
  await subscribeUrls(router, { notification });

  jest.advanceTimersByTime(60_000);

  expect(await subscribeUrls(router, { notification })).toEqual([]);
});

test('ignores a notification without a link', async () => {
  const urls = await subscribeUrls(createPressRouter(), {
    notification: { id: 'other' },
  });

  expect(urls).toEqual([]);
});
