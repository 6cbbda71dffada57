import { hasErrorCode } from '../../services/BackendService';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { accountDeleted, signedOut } from './accountSlice';
import { discardToken, expireSession, requireToken } from './sessionToken';

/** Takes effect at once, also offline. The records and the queue stay. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { queues }) => {
    dispatch(signedOut());
    dispatch(toastShown({ messageKey: 'account.signedOut' }));
    return queues.sync(() => dispatch(discardToken()));
  };
}

/** Rejects if the account may still exist and the session is usable for a retry. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, queues }) =>
    queues.sync(async () => {
      try {
        await services.backend.deleteAccount(await dispatch(requireToken()));
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        await dispatch(expireSession());
        dispatch(toastShown({ messageKey: 'account.deleteNeedsSignIn' }));
        return;
      }
      dispatch(accountDeleted());
      dispatch(toastShown({ messageKey: 'account.deleted' }));
      await dispatch(discardToken());
    });
}
