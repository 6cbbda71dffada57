import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { createTestLocalizer, toIso } from '../../../../test/fixtures';
import { getMarket } from '../../../../test/planFixtures';
import { buildLiveCountdowns } from '../../../domain/snapshot/buildLiveCountdowns';
import { HOUR_MS } from '../../../domain/time/units';
import { createChronometerService } from './createChronometerService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW_MS = Date.parse('2027-01-12T15:00:00Z');
const CLOSE_MS = Date.parse('2027-01-12T21:00:00Z');
const plan = {
  channelName: 'Live countdown',
  countdowns: buildLiveCountdowns(
    {
      market: getMarket('XNYS'),
      localizer: createTestLocalizer(),
      theme: 1,
    },
    NOW_MS,
    3,
  ),
};
const service = createChronometerService();

function setPermissions({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  setPermissions();
});
afterEach(() => jest.useRealTimers());

describe('show', () => {
  test('displays an ongoing chronometer that ends at zero', async () => {
    await service.show(plan);

    expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: CLOSE_MS,
      timeoutAfter: 6 * HOUR_MS,
    });
  });

  test("links to the market's detail", async () => {
    await service.show(plan);

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      data: { url: 'bellhour://market/XNYS' },
      android: { pressAction: { id: 'default' } },
    });
  });

  test("schedules each later countdown from the previous one's target to its own", async () => {
    await service.show(plan);

    expect(
      notifee.createTriggerNotification.mock.calls.map(
        ([{ android }, { timestamp }]) => [
          toIso(timestamp),
          toIso(timestamp + android.timeoutAfter),
        ],
      ),
    ).toEqual([
      ['2027-01-12T21:00:00Z', '2027-01-13T14:30:00Z'],
      ['2027-01-13T14:30:00Z', '2027-01-13T21:00:00Z'],
    ]);
  });

  test('keeps a trigger in the future when the target has just passed', async () => {
    jest.setSystemTime(CLOSE_MS);

    await service.show(plan);

    expect(notifee.createTriggerNotification.mock.calls[0][1].timestamp).toBe(
      CLOSE_MS + 1000,
    );
  });

  test('omits the chronometer from an inexact trigger, which could pass zero', async () => {
    setPermissions({ alarm: AndroidNotificationSetting.DISABLED });

    await service.show(plan);

    const [{ android }, trigger] =
      notifee.createTriggerNotification.mock.calls[0];
    expect([android.showChronometer, trigger.alarmManager.type]).toEqual([
      undefined,
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    ]);
  });

  test('removes a later countdown that has been displayed', async () => {
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { id: 'live-countdown:0' },
      { id: 'live-countdown:1' },
    ]);

    await service.show(plan);

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith([
      'live-countdown:1',
    ]);
  });

  test('is refused without notification permission', async () => {
    setPermissions({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await service.show(plan)).toBe(false);
  });

  test('is refused when its channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await service.show(plan)).toBe(false);
  });
});

describe('end', () => {
  test('cancels its own notifications and no alarm', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce([
      'alarm:1',
      'live-countdown:1',
    ]);
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { id: 'alarm:2' },
      { id: 'live-countdown:0' },
    ]);

    await service.end();

    expect(notifee.cancelAllNotifications.mock.calls).toEqual([
      [['live-countdown:1', 'live-countdown:0']],
    ]);
  });
});
