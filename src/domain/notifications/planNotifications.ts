import { collectAhead } from '../time/collectAhead';
import { DAY_MS, HOUR_MS } from '../time/units';
import { listDueNotifications } from './listDueNotifications';
import type { PlanInput, PlannedNotification } from './types';

export type NotificationPlan = {
  notifications: PlannedNotification[];
  /** When the first notification that did not fit is due; absent if all fit. */
  firstUnscheduledMs?: number;
};

/** Comes a day before the queue runs out, or with its last item if that is near. */
function planRefillReminder(
  lastFireAtMs: number,
  startMs: number,
): PlannedNotification {
  const dayBeforeMs = lastFireAtMs - DAY_MS;
  return {
    kind: 'refill',
    id: 'refill',
    fireAtMs: dayBeforeMs > startMs + HOUR_MS ? dayBeforeMs : lastFireAtMs,
    lastFireAtMs,
  };
}

/**
 * The nearest `slotCount` notifications from `startMs` on. When more are due,
 * the last slot goes to a reminder to open the app.
 */
export function planNotifications(
  input: PlanInput,
  startMs: number,
  slotCount: number,
): NotificationPlan {
  const due = collectAhead(startMs, slotCount + 1, range =>
    listDueNotifications(input, range),
  );
  if (due.length <= slotCount) {
    return { notifications: due };
  }
  const scheduled = due.slice(0, Math.max(0, slotCount - 1));
  const firstUnscheduledMs = due[scheduled.length].fireAtMs;
  // The limit can fall between notifications for one instant. That instant is
  // not fully set, so the queue runs out at the one before it.
  const lastComplete = scheduled
    .filter(({ fireAtMs }) => fireAtMs < firstUnscheduledMs)
    .pop();
  const reminder = planRefillReminder(
    lastComplete?.fireAtMs ?? firstUnscheduledMs,
    startMs,
  );
  return {
    notifications: slotCount > 0 ? [...scheduled, reminder] : [],
    firstUnscheduledMs,
  };
}
