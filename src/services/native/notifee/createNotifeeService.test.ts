import notifee, { EventType } from '@notifee/react-native';
import {
  alarmItem,
  alertItem,
  FIRE_AT_MS,
} from '../../../../test/notificationFixtures';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units';
import { createNotifeeService } from './createNotifeeService';
import { toNotifeeNotification } from './toNotifeeNotification';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = toNotifeeNotification(alarmItem);
let service;

beforeEach(() => {
  jest.useFakeTimers({ now: FIRE_AT_MS });
  jest.clearAllMocks();
  notifee.getPowerManagerInfo.mockResolvedValue({ activity: null });
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockResolvedValue([{ notification }]);
  service = createNotifeeService();
});
afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  test('creates each channel once', async () => {
    await service.schedule([alarmItem, { ...alarmItem, id: 'b' }, alertItem]);

    const [channels] = notifee.createChannels.mock.calls[0];
    expect(channels.map(({ id }) => id)).toEqual([
      'alarm-gong-v1',
      'alerts-v1',
    ]);
  });

  test('reports only the rejected item, and goes on', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('past'));

    const rejectedIds = await service.schedule([alertItem, alarmItem]);

    expect(rejectedIds).toEqual(['digest:2027-01-13']);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });
});

describe('cancel', () => {
  test('passes an empty list on, since no list would cancel everything', async () => {
    await service.cancel([]);

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[[]]]);
  });
});

describe('getPending', () => {
  test("leaves out the live countdown's triggers", async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      { notification },
      { notification: { id: 'live-countdown:1', data: { url: 'x' } } },
    ]);

    expect(await service.getPending()).toEqual([alarmItem]);
  });

  test("leaves out a cancelled item that is still in Android's database", async () => {
    await service.cancel([alarmItem.id]);

    expect(await service.getPending()).toEqual([]);
  });

  test('lists a cancelled item that was scheduled again', async () => {
    await service.cancel([alarmItem.id]);
    await service.schedule([alarmItem]);

    expect(await service.getPending()).toEqual([alarmItem]);
  });
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', source => {
  const onDelivered = jest.fn();

  function emitEvent(type, detail = { notification }) {
    service.startListening(onDelivered);
    return notifee[source].mock.calls[0][0]({ type, detail });
  }

  test('refills after a delivery', async () => {
    await emitEvent(EventType.DELIVERED);

    expect(onDelivered).toHaveBeenCalledTimes(1);
  });

  test('does not refill when a trigger is created, which would loop', async () => {
    await emitEvent(EventType.TRIGGER_NOTIFICATION_CREATED);

    expect(onDelivered).not.toHaveBeenCalled();
  });

  test('refreshes when a phase of the live countdown is displayed', async () => {
    await emitEvent(EventType.DELIVERED, {
      notification: { id: 'live-countdown:0', data: {} },
    });

    expect(onDelivered).toHaveBeenCalledTimes(1);
  });

  test('removes a notification that is over an hour late', async () => {
    jest.setSystemTime(FIRE_AT_MS + HOUR_MS + MINUTE_MS);

    await emitEvent(EventType.DELIVERED);

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
      alarmItem.id,
    );
  });

  test('keeps a notification that is an hour late', async () => {
    jest.setSystemTime(FIRE_AT_MS + HOUR_MS);

    await emitEvent(EventType.DELIVERED);

    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
  });

  test('holds the link of a tap until navigation subscribes', async () => {
    const listener = jest.fn();

    await emitEvent(EventType.PRESS);
    service.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['bellhour://market/XNYS']]);
  });
});
