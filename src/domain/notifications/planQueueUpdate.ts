import { cacheTranslations } from '../../i18n/cacheTranslations';
import type { Localizer } from '../../i18n/createLocalizer';
import { containsInstant } from '../time/instantRange';
import { HOUR_MS, SECOND_MS } from '../time/units';
import {
  ALARM_ID_PREFIX,
  listAlarmNotifications,
} from './listDueNotifications';
import { planNotifications } from './planNotifications';
import { toNotificationItem } from './toNotificationItem';
import type { NotificationItem, PlanInput, PlannedNotification } from './types';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;

/** Notifee rejects a timestamp that has passed by the time it gets the item. */
const SCHEDULING_MARGIN_MS = 3 * SECOND_MS;

const TEST_DELAY_MS = 5 * SECOND_MS;
const TEST_ID = 'test';

export type QueueContext = {
  nowMs: number;
  pending: NotificationItem[];
  localizer: Localizer;
  /** Slots that triggers outside this queue use. */
  reservedSlotCount: number;
  /** Schedules unchanged items again, for when `pending` cannot be trusted. */
  shouldRecreate: boolean;
  shouldSendTest: boolean;
};

export type QueueUpdate = {
  idsToCancel: string[];
  /** Nearest first. An item replaces a pending one with the same id. */
  itemsToSchedule: NotificationItem[];
  firstUnscheduledMs?: number;
};

/**
 * The pending items to leave alone: the test, and those about to fire or less
 * than an hour overdue, which the OS may still deliver. An alarm's item stays
 * only if the alarm, as it is now, would have produced it.
 */
function findRetainedItems(
  input: PlanInput,
  { pending, nowMs }: QueueContext,
): NotificationItem[] {
  const dueRange = {
    startMs: nowMs - HOUR_MS + 1,
    endMs: nowMs + SCHEDULING_MARGIN_MS,
  };
  const dueAlarmIds = new Set(
    listAlarmNotifications(input, dueRange).map(({ id }) => id),
  );
  return pending.filter(({ id, fireAtMs }) => {
    if (id === TEST_ID) {
      return fireAtMs >= dueRange.startMs;
    }
    return id.startsWith(ALARM_ID_PREFIX)
      ? dueAlarmIds.has(id)
      : containsInstant(dueRange, fireAtMs);
  });
}

/** The difference between what is pending and what should be. */
export function planQueueUpdate(
  input: PlanInput,
  context: QueueContext,
): QueueUpdate {
  const { nowMs, pending, reservedSlotCount, shouldRecreate, shouldSendTest } =
    context;
  const tests: PlannedNotification[] = shouldSendTest
    ? [{ kind: 'test', id: TEST_ID, fireAtMs: nowMs + TEST_DELAY_MS }]
    : [];
  const occupiedIds = new Set(
    [...findRetainedItems(input, context), ...tests].map(({ id }) => id),
  );
  const slotCount = Math.max(
    0,
    MAX_PENDING_COUNT - reservedSlotCount - occupiedIds.size,
  );
  const plan = planNotifications(
    input,
    nowMs + SCHEDULING_MARGIN_MS,
    slotCount,
  );

  const localizer = cacheTranslations(context.localizer);
  const items = [...tests, ...plan.notifications].map(planned =>
    toNotificationItem(planned, localizer),
  );
  const plannedIds = new Set(items.map(({ id }) => id));
  const pendingJson = new Set(pending.map(item => JSON.stringify(item)));
  return {
    idsToCancel: pending
      .map(({ id }) => id)
      .filter(id => !plannedIds.has(id) && !occupiedIds.has(id)),
    itemsToSchedule: items.filter(
      item => shouldRecreate || !pendingJson.has(JSON.stringify(item)),
    ),
    firstUnscheduledMs: plan.firstUnscheduledMs,
  };
}
