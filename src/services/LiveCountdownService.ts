import type { LiveCountdown } from '../domain/snapshot/types';

export type LiveCountdownPlan = {
  /** The current countdown, then those that follow it, in order. */
  countdowns: LiveCountdown[];
  /** The feature's name in the system's notification settings. */
  channelName: string;
};

export interface LiveCountdownService {
  /** True on Android, where the countdown is a notification. */
  needsNotificationPermission: boolean;
  /** Replaces what is shown. Resolves to false when the system refuses. */
  show(plan: LiveCountdownPlan): Promise<boolean>;
  end(): Promise<void>;
}
