import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Account = {
  /** Null when signed out. It, not the keychain, says whether there is a session. */
  session: { email: string; isExpired: boolean } | null;
  /** The account that the local records belong to. It outlives the session. */
  lastAccountId: string | null;
  /** In device time. */
  lastSyncedAtMs: number | null;
};

const initialState: Account = {
  session: null,
  lastAccountId: null,
  lastSyncedAtMs: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (
      _state,
      { payload }: PayloadAction<{ email: string; accountId: string }>,
    ) => ({
      session: { email: payload.email, isExpired: false },
      lastAccountId: payload.accountId,
      lastSyncedAtMs: null,
    }),
    signedOut(state) {
      state.session = null;
    },
    sessionExpired(state) {
      if (state.session) {
        state.session.isExpired = true;
      }
    },
    accountDeleted: () => initialState,
    syncTimeRecorded(state, action: PayloadAction<number>) {
      state.lastSyncedAtMs = action.payload;
    },
  },
  selectors: {
    selectIsSignedIn: ({ session }): boolean => session?.isExpired === false,
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  accountDeleted,
  syncTimeRecorded,
} = accountSlice.actions;
export const { selectIsSignedIn } = accountSlice.selectors;
