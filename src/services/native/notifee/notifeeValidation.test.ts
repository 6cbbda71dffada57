import { alarmItem, alertItem } from '../../../../test/notificationFixtures';
import { createStoredAlarm, listDueItems } from '../../../../test/planFixtures';
import { builtInBundle } from '../../../domain/schedule/builtInBundle';

// These tests run Notifee's own JavaScript, validators included, and mock only
// its native module.

const exchangeIds = builtInBundle.exchanges.map(({ id }) => id);
const plannedItems = listDueItems(
  {
    alarms: exchangeIds.map((exchangeId, index) =>
      createStoredAlarm({
        id: `9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb${10 + index}`,
        exchangeId,
      }),
    ),
    trackedIds: exchangeIds,
    digestTime: '07:00',
    dstAlerts: true,
    overlapAlerts: true,
  },
  '2027-03-01T00:00:00Z',
  '2027-04-10T00:00:00Z',
);

function loadService(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getChannels: async () => [],
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: { sound: 1 },
    }),
    getPowerManagerInfo: async () => ({ activity: null }),
    requestPermission: jest.fn(async () => ({})),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const { createNotifeeService } = require('./createNotifeeService');
  return { service: createNotifeeService(), nativeModule };
}

async function getNativeArguments(platform, item) {
  const { service, nativeModule } = loadService(platform);
  await service.schedule([item]);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.calls[0];
  return { notification, trigger };
}

/** Java's `String.hashCode`. */
function getHashCode(text) {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 2 ** 32,
    0,
  );
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12') }));
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', platform => {
  test('accepts forty days of planned alarms and alerts', async () => {
    const { service } = loadService(platform);

    expect(plannedItems.length).toBeGreaterThan(500);
    expect(await service.schedule(plannedItems)).toEqual([]);
  });

  test('rejects an item whose time has passed', async () => {
    const { service } = loadService(platform);

    const rejectedIds = await service.schedule([{ ...alertItem, fireAtMs: 1 }]);

    expect(rejectedIds).toEqual(['digest:2027-01-13']);
  });
});

test('sets a one-time alarm clock on Android', async () => {
  const { trigger } = await getNativeArguments('android', alarmItem);

  expect(trigger).toMatchObject({
    repeatFrequency: -1,
    alarmManager: { type: 4 },
  });
});

test('launches the app from a tap on Android', async () => {
  const { notification } = await getNativeArguments('android', alarmItem);

  expect(notification.android.pressAction.launchActivity).toBe('default');
});

test('rings while the app is open on iOS', async () => {
  const { notification } = await getNativeArguments('ios', alarmItem);

  expect(notification.ios.foregroundPresentationOptions).toMatchObject({
    banner: true,
    sound: true,
  });
});

test('asks iOS for alerts and sounds, but no badge', async () => {
  const { service, nativeModule } = loadService('ios');

  await service.requestPermission();

  expect(nativeModule.requestPermission.mock.calls[0][0]).toMatchObject({
    alert: true,
    sound: true,
    badge: false,
  });
});

test("gives each planned id its own hash, which is Android's request code", () => {
  const hashCodes = new Set(plannedItems.map(({ id }) => getHashCode(id)));

  expect(hashCodes.size).toBe(plannedItems.length);
});
