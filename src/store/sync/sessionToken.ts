// These run inside the sync queue, so none can interleave with a sign-in.
import { BackendError } from '../../services/BackendService';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { sessionExpired } from './accountSlice';

/** A missing token, as on a phone restored from a backup, counts as a 401. */
export function requireToken(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services }) => {
    const token = await services.tokenStore.readToken();
    if (token === undefined) {
      throw new BackendError('unauthorized');
    }
    return token;
  };
}

/**
 * Never rejects: the next sync retries a keychain failure, and a token that the
 * server did not revoke expires there.
 */
export function discardToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    const { tokenStore, backend } = services;
    const token = await tokenStore.readToken().catch(() => undefined);
    if (token !== undefined) {
      await Promise.allSettled([
        tokenStore.clearToken(),
        backend.revokeToken(token),
      ]);
    }
  };
}

export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(sessionExpired());
    // The edit that started this sync may be a delete, whose Undo must stay.
    if (getState().account.session && !getState().toast?.deletedAlarm) {
      dispatch(toastShown({ messageKey: 'account.expired' }));
    }
    await dispatch(discardToken());
  };
}
