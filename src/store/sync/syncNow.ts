import { hasErrorCode } from '../../services/BackendService';
import { selectIsPro } from '../selectors';
import type { AppThunk, RootState, StartListening } from '../types';
import { recordEdited } from '../userData/userDataSlice';
import { selectIsSignedIn, syncTimeRecorded } from './accountSlice';
import { pullRecords, pushRecords } from './exchangeRecords';
import { discardToken, expireSession, requireToken } from './sessionToken';
import { syncPhaseChanged } from './syncSlice';

function selectCanSync(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsPro(state);
}

function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectIsSignedIn(getState())) {
      // Left by a sign-out, or by an earlier installation on iOS.
      return dispatch(discardToken());
    }
    if (!selectIsPro(getState())) {
      return;
    }
    dispatch(syncPhaseChanged('syncing'));
    try {
      const token = await dispatch(requireToken());
      await dispatch(pullRecords(token));
      const result = await dispatch(pushRecords(token));
      dispatch(syncTimeRecorded(services.clock.getNowMs()));
      dispatch(syncPhaseChanged(result));
    } catch (error) {
      const isUnreachable = hasErrorCode(error, 'unreachable');
      dispatch(syncPhaseChanged(isUnreachable ? 'unreachable' : 'failed'));
      if (hasErrorCode(error, 'unauthorized')) {
        await dispatch(expireSession());
      }
    }
  };
}

/** Never rejects: a failure leaves the queue as it is and sets the sync phase. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { queues }) =>
    queues.sync(() => dispatch(runSync()));
}

/** Syncs after an edit, a sign-in or an upgrade. */
export function syncOnChange(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectCanSync(state) &&
      (recordEdited.match(action) || !selectCanSync(previousState)),
    effect: (_action, { cancelActiveListeners, dispatch, extra, signal }) => {
      // Of the runs that have not started, only the last is needed.
      cancelActiveListeners();
      return extra.queues.sync(async () => {
        if (!signal.aborted) {
          await dispatch(runSync());
        }
      });
    },
  });
}
