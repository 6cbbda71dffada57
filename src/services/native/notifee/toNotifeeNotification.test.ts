import { AlarmType } from '@notifee/react-native';
import { alarmItem, alertItem } from '../../../../test/notificationFixtures';
import {
  readNotificationItem,
  toChannel,
  toNotifeeNotification,
  toTrigger,
} from './toNotifeeNotification';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test('gives each alarm sound its own channel', () => {
  expect(toChannel(alarmItem)).toMatchObject({
    id: 'alarm-gong-v1',
    sound: 'gong',
  });
});

test('names the default sound for alerts, since a channel without one is silent', () => {
  expect(toChannel(alertItem).sound).toBe('default');
});

test('makes an alarm time-sensitive on iOS, with its sound file', () => {
  expect(toNotifeeNotification(alarmItem).ios).toEqual({
    sound: 'gong.wav',
    interruptionLevel: 'timeSensitive',
  });
});

test('leaves an alert at the default interruption level on iOS', () => {
  expect(toNotifeeNotification(alertItem).ios).toEqual({ sound: 'default' });
});

test('keeps line breaks in the expanded text on Android', () => {
  expect(toNotifeeNotification(alertItem).android.style.text).toBe(
    'LSE: Opens 08:00<br>NYSE: Opens 14:30',
  );
});

test('reads an item back with the same JSON, which replanning compares', () => {
  const item = readNotificationItem(toNotifeeNotification(alarmItem));

  expect(JSON.stringify(item)).toBe(JSON.stringify(alarmItem));
});

test.each([
  ['an alarm', true, 'SET_ALARM_CLOCK', alarmItem],
  ['an alert', true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE', alertItem],
  ['an alarm', false, 'SET_AND_ALLOW_WHILE_IDLE', alarmItem],
  ['an alert', false, 'SET_AND_ALLOW_WHILE_IDLE', alertItem],
])(
  'schedules %s with canScheduleExactly %s as %s',
  (_name, canScheduleExactly, expectedType, item) => {
    const { alarmManager } = toTrigger(item, canScheduleExactly);

    expect(AlarmType[alarmManager.type]).toBe(expectedType);
  },
);
