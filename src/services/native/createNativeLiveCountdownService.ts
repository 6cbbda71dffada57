import NativeLiveActivityIOS from '../../specs/NativeLiveActivityIOS';
import type { LiveCountdownService } from '../LiveCountdownService';
import { createChronometerService } from './notifee/createChronometerService';

export function createNativeLiveCountdownService(): LiveCountdownService {
  const liveActivity = NativeLiveActivityIOS;
  if (!liveActivity) {
    return createChronometerService();
  }
  return {
    needsNotificationPermission: false,
    // Only the app can update a Live Activity, so it holds one countdown.
    show: ({ countdowns }) => liveActivity.show(JSON.stringify(countdowns[0])),
    end: () => liveActivity.end(),
  };
}
