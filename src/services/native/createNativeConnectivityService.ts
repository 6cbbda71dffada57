import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../ConnectivityService';

export function createNativeConnectivityService(): ConnectivityService {
  // By default NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Null means unknown, in which case a request is worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
