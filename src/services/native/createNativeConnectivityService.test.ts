import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivityService } from './createNativeConnectivityService';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test("turns NetInfo's reachability probe off before any subscription", () => {
  createNativeConnectivityService();

  const [configuration] = NetInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeConnectivityService().subscribe(listener);

  const [handleState] = NetInfo.addEventListener.mock.calls[0];
  // Without the probe, iOS always reports the internet as unreachable.
  handleState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expected]]);
});
