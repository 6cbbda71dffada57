import type { LiveCountdown } from '../../src/domain/snapshot/types';
import type {
  LiveCountdownPlan,
  LiveCountdownService,
} from '../../src/services/LiveCountdownService';

/** The lock screen, in memory. It needs permission, as on Android. */
export class FakeLiveCountdownService implements LiveCountdownService {
  needsNotificationPermission = true;
  shouldRefuse = false;
  /** Empty while nothing is shown. */
  countdowns: LiveCountdown[] = [];
  showCount = 0;

  async show({ countdowns }: LiveCountdownPlan): Promise<boolean> {
    if (this.shouldRefuse) {
      return false;
    }
    this.countdowns = countdowns;
    this.showCount += 1;
    return true;
  }

  async end(): Promise<void> {
    this.countdowns = [];
  }
}
