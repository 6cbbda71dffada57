import { planQueueUpdate } from '../../domain/notifications/planQueueUpdate';
import { hasChanged } from '../hasChanged';
import { permissionRequested } from '../preferencesSlice';
import { selectLocalizer, selectPlanInput } from '../selectors';
import type { AppThunk, RootState, StartListening } from '../types';
import { replanFailed, replanFinished } from './notificationsSlice';

/** Android's live countdown schedules its next phases as triggers. */
export const LIVE_COUNTDOWN_SLOT_COUNT = 4;

function selectReservedSlotCount(state: RootState): number {
  return state.preferences.liveCountdownExchangeId
    ? LIVE_COUNTDOWN_SLOT_COUNT
    : 0;
}

function updateQueue(shouldSendTest: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications, clock } }) => {
    const [permissions, pending] = await Promise.all([
      notifications.getPermissions(),
      notifications.getPending(),
    ]);
    const state = getState();
    const previous = state.notifications;
    const { idsToCancel, itemsToSchedule, firstUnscheduledMs } =
      planQueueUpdate(selectPlanInput(state), {
        nowMs: clock.getNowMs(),
        pending,
        localizer: selectLocalizer(state),
        reservedSlotCount: selectReservedSlotCount(state),
        // Android lists triggers that a force-stop or a revoked permission has
        // cancelled, so a new process, or a new permission, recreates them all.
        shouldRecreate:
          previous.hasFailed ||
          previous.permissions?.status !== permissions.status ||
          previous.permissions.canScheduleExactly !==
            permissions.canScheduleExactly,
        shouldSendTest,
      });
    // Cancelling first keeps the queue within its limit throughout.
    await notifications.cancel(idsToCancel);
    const rejectedIds = await notifications.schedule(itemsToSchedule);
    dispatch(
      replanFinished({
        permissions,
        firstUnscheduledMs,
        hasFailed: rejectedIds.length > 0,
      }),
    );
  };
}

/** Makes the pending notifications match the stored state. Never rejects. */
export function replanNotifications({ shouldSendTest = false } = {}): AppThunk<
  Promise<void>
> {
  return (dispatch, _getState, { queues }) =>
    queues.notifications(async () => {
      try {
        await dispatch(updateQueue(shouldSendTest));
      } catch {
        dispatch(replanFailed());
      }
    });
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRequested());
    await services.notifications.requestPermission();
    await dispatch(replanNotifications());
  };
}

export function replanOnChange(startListening: StartListening): void {
  startListening({
    predicate: hasChanged(
      selectPlanInput,
      selectLocalizer,
      selectReservedSlotCount,
    ),
    effect: (_action, { dispatch }) => dispatch(replanNotifications()),
  });
}
