import { requestNotificationPermission } from '../notifications/replanNotifications';
import { liveCountdownChanged } from '../preferencesSlice';
import type { AppThunk, RootState } from '../types';
import { updateLiveCountdown } from './updateLiveCountdown';

const selectHasNotificationPermission = (state: RootState): boolean =>
  state.notifications.permissions?.status === 'granted';

/** Resolves to false, with the countdown off, when the user or the OS refuses. */
export function startLiveCountdown(
  exchangeId: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, queues }) => {
    const lacksPermission = (): boolean =>
      services.liveCountdown.needsNotificationPermission &&
      !selectHasNotificationPermission(getState());
    if (lacksPermission()) {
      await dispatch(requestNotificationPermission());
      if (lacksPermission()) {
        return false;
      }
    }
    // Queued before the change, so that it runs ahead of the change's listener.
    const update = queues.surfaces(() => dispatch(updateLiveCountdown()));
    dispatch(liveCountdownChanged(exchangeId));
    const isShown = await update.catch(() => false);
    if (!isShown) {
      dispatch(liveCountdownChanged(null));
    }
    return isShown;
  };
}
