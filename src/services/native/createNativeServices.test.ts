import { Appearance } from 'react-native';
import NativeDeviceClock from '../../specs/NativeDeviceClock';
import { createNativeServices } from './createNativeServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
// MMKV stores in memory under Jest, but still imports its native bindings.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../specs/NativeBilling', () => ({}));
jest.mock('../../specs/NativeWidgets', () => ({}));
jest.mock('../../specs/NativeAppConfig', () => ({
  getAppVersion: () => '1.0.0',
  getServerUrl: () => 'http://localhost:3000',
}));
jest.mock('../../specs/NativeDeviceClock', () => ({
  getTimeZone: jest.fn(),
  onClockChanged: jest.fn(),
}));

const { appearance, clock, locale, storage } = createNativeServices();

test('reads back a stored string', () => {
  storage.setString('state', '{}');

  expect(storage.getString('state')).toBe('{}');
});

test('lists the locales as language tags', () => {
  expect(locale.getLocales()).toEqual(['en-US', 'fr-FR']);
});

test('asks the OS for the zone every time', () => {
  NativeDeviceClock.getTimeZone
    .mockReturnValueOnce('Europe/London')
    .mockReturnValueOnce('Asia/Tokyo');

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Europe/London',
    'Asia/Tokyo',
  ]);
});

test('removes the clock subscription on unsubscribe', () => {
  const remove = jest.fn();
  NativeDeviceClock.onClockChanged.mockReturnValue({ remove });

  clock.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the mode %s as the color scheme %s', (mode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setMode(mode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
