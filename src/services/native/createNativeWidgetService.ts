import { toWatchSnapshot } from '../../domain/snapshot/toWatchSnapshot';
import NativeWatchIOS from '../../specs/NativeWatchIOS';
import NativeWidgets from '../../specs/NativeWidgets';
import type { WidgetService } from '../WidgetService';

// React Native provides this global, but its TypeScript types omit it.
declare function requestIdleCallback(callback: () => void): unknown;

export function createNativeWidgetService(): WidgetService {
  return {
    waitUntilIdle: () =>
      new Promise(resolve => requestIdleCallback(() => resolve())),

    async publishSnapshot(snapshot) {
      await Promise.all([
        NativeWidgets.writeSnapshot(JSON.stringify(snapshot)),
        NativeWatchIOS?.sendSnapshot(JSON.stringify(toWatchSnapshot(snapshot))),
      ]);
    },
  };
}
