import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { readPermissions } from './readPermissions';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function readMockedPermissions({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  sound = IOSNotificationSetting.ENABLED,
  channels = [],
  activity = null,
}) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
    ios: { sound },
  });
  notifee.getChannels.mockResolvedValue(channels);
  notifee.getPowerManagerInfo.mockResolvedValue({ activity });
  return readPermissions();
}

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'undetermined'],
  ['PROVISIONAL', 'denied'],
])('reports %s as %s', async (name, expectedStatus) => {
  const { status } = await readMockedPermissions({
    authorizationStatus: AuthorizationStatus[name],
  });

  expect(status).toBe(expectedStatus);
});

test.each([
  ['alarm-bell-v1', 'denied'],
  ['alerts-v1', 'granted'],
])('reports the blocked channel %s as %s', async (id, expectedStatus) => {
  const { status } = await readMockedPermissions({
    channels: [{ id, blocked: true }],
  });

  expect(status).toBe(expectedStatus);
});

test.each([
  ['ENABLED', true],
  ['NOT_SUPPORTED', true],
  ['DISABLED', false],
])('reports the alarm setting %s as exact: %s', async (name, expected) => {
  const { canScheduleExactly } = await readMockedPermissions({
    alarm: AndroidNotificationSetting[name],
  });

  expect(canScheduleExactly).toBe(expected);
});

test.each([
  ['BatteryActivity', true],
  [null, false],
])(
  'reports the activity %s as a power manager: %s',
  async (activity, expected) => {
    expect((await readMockedPermissions({ activity })).hasPowerManager).toBe(
      expected,
    );
  },
);

test('reports that sounds are switched off on iOS', async () => {
  const { canPlaySound } = await readMockedPermissions({
    sound: IOSNotificationSetting.DISABLED,
  });

  expect(canPlaySound).toBe(false);
});
