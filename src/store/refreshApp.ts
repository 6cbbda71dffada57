import { refreshDeviceState } from './device/refreshDeviceState';
import { refreshEntitlement } from './entitlement/refreshEntitlement';
import { replanNotifications } from './notifications/replanNotifications';
import { updateBundle } from './schedule/updateBundle';
import { updateSurfaces } from './surfaces/updateSurfaces';
import { syncNow } from './sync/syncNow';
import type { AppThunk } from './types';

/** Brings notifications and widgets up to date, without the network. */
export function refreshLocally(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(refreshDeviceState());
    await dispatch(replanNotifications());
    await dispatch(updateSurfaces());
  };
}

export function refreshRemotely(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(updateBundle()),
      dispatch(refreshEntitlement()),
      dispatch(syncNow()),
    ]);
  };
}

/** Runs on launch, on foreground and on background refresh. */
export function refreshApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    // Alarms come first, since a slow network can use up a background run.
    dispatch(refreshDeviceState());
    await dispatch(replanNotifications());
    await Promise.all([
      dispatch(updateSurfaces()),
      dispatch(refreshRemotely()),
    ]);
    // The OS suspends a background run as soon as this promise settles, so wait
    // for whatever the new bundle, entitlement or synced edits have changed.
    await dispatch(refreshLocally());
  };
}
