import type { NotificationItem } from '../../src/domain/notifications/types';
import type {
  NotificationPermissions,
  NotificationService,
  SystemSettingsPage,
} from '../../src/services/NotificationService';
import { Emitter } from './Emitter';
import type { FakeClockService } from './FakeClockService';

/** The OS's notification center, in memory. */
export class FakeNotificationService implements NotificationService {
  private readonly pendingById = new Map<string, NotificationItem>();
  private readonly presses = new Emitter<string>();

  permissions: NotificationPermissions = {
    status: 'undetermined',
    canScheduleExactly: true,
    canPlaySound: true,
    hasPowerManager: false,
  };
  /** How the user answers the system's prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  shouldReject: (item: NotificationItem) => boolean = () => false;

  readonly delivered: NotificationItem[] = [];
  readonly openedSettingsPages: SystemSettingsPage[] = [];
  /** The largest number of items that were ever pending at once. */
  maxPendingCount = 0;

  constructor(private readonly clock: FakeClockService) {}

  subscribeToPresses = this.presses.subscribe;

  /** Nearest first. */
  get pending(): NotificationItem[] {
    return [...this.pendingById.values()].sort(
      (first, second) => first.fireAtMs - second.fireAtMs,
    );
  }

  async getPermissions(): Promise<NotificationPermissions> {
    return { ...this.permissions };
  }

  async requestPermission(): Promise<void> {
    if (this.permissions.status === 'undetermined') {
      this.permissions.status = this.promptAnswer;
    }
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  async schedule(items: NotificationItem[]): Promise<string[]> {
    const rejectedIds: string[] = [];
    for (const item of items) {
      // Notifee also rejects a timestamp that is not in the future.
      if (item.fireAtMs <= this.clock.getNowMs() || this.shouldReject(item)) {
        rejectedIds.push(item.id);
      } else {
        this.pendingById.set(item.id, item);
        this.maxPendingCount = Math.max(
          this.maxPendingCount,
          this.pendingById.size,
        );
      }
    }
    return rejectedIds;
  }

  async cancel(ids: string[]): Promise<void> {
    ids.forEach(id => this.pendingById.delete(id));
  }

  async getPending(): Promise<NotificationItem[]> {
    return this.pending;
  }

  /** Fires `item`. Without permission, it is dropped unseen. */
  deliver(item: NotificationItem): void {
    this.pendingById.delete(item.id);
    if (this.permissions.status === 'granted') {
      this.delivered.push(item);
    }
  }

  deliverDue(): void {
    this.pending
      .filter(({ fireAtMs }) => fireAtMs <= this.clock.getNowMs())
      .forEach(item => this.deliver(item));
  }

  /** Lets time pass until `nowMs`, firing what falls due. */
  advanceTo(nowMs: number): void {
    this.clock.advanceTo(nowMs);
    this.deliverDue();
  }

  press(item: NotificationItem): void {
    this.presses.emit(item.url);
  }
}
