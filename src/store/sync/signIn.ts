import type { Credentials } from '../../api/types';
import { hasUserContent } from '../../domain/sync/userData';
import { toastDismissed } from '../toastSlice';
import type { AppThunk, RootState } from '../types';
import {
  tombstonesDiscarded,
  userDataReplaced,
} from '../userData/userDataSlice';
import { signedIn } from './accountSlice';

/** What a sign-in does with the records that are on the device. */
export type LocalDataPolicy = 'merge' | 'replace';

function isOtherAccount({ account }: RootState, accountId: string): boolean {
  return account.lastAccountId !== null && account.lastAccountId !== accountId;
}

/** Whether the user must choose a `LocalDataPolicy` before `signIn`. */
export function hasOtherAccountData(
  state: RootState,
  accountId: string,
): boolean {
  return isOtherAccount(state, accountId) && hasUserContent(state.userData);
}

/** Starts the session, which starts a sync. If it rejects, nothing has changed. */
export function signIn(
  email: string,
  { token, accountId }: Credentials,
  policy: LocalDataPolicy,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, queues }) =>
    queues.sync(async () => {
      // Fetched first, so that a failed request does not leave the phone empty.
      const replacement =
        policy === 'replace' && (await services.backend.fetchSyncState(token));
      await services.tokenStore.writeToken(token);
      if (replacement) {
        dispatch(userDataReplaced(replacement));
      } else if (isOtherAccount(getState(), accountId)) {
        // A delete in one account must not remove the alarm's copy in another.
        dispatch(tombstonesDiscarded());
      }
      dispatch(signedIn({ email, accountId }));
      // It may still say that the user is signed out.
      dispatch(toastDismissed());
    });
}
