import type { NotificationItem } from '../domain/notifications/types';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermissions = {
  status: 'granted' | 'denied' | 'undetermined';
  /** False while Android withholds "Alarms & reminders". */
  canScheduleExactly: boolean;
  /** False when iOS's settings have sounds off for the app. */
  canPlaySound: boolean;
  /** True on Android phones whose maker can stop alarms to save power. */
  hasPowerManager: boolean;
};

export type SystemSettingsPage =
  'notifications' | 'exactAlarms' | 'powerManager';

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /** Tries every item, and resolves to the ids of those that were rejected. */
  schedule(items: NotificationItem[]): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  /** The items passed to `schedule` that have not fired or been cancelled. */
  getPending(): Promise<NotificationItem[]>;
  /** Calls `listener` with the link of each tap, including one that launched the app. */
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}
