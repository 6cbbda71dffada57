import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './accountSlice';

/** With `accountFull` and `refused`, every other change was synced. */
export type SyncResult =
  'synced' | 'accountFull' | 'refused' | 'unreachable' | 'failed';

/** The running or latest sync of this process. It is not stored. */
export type SyncPhase = 'idle' | 'syncing' | SyncResult;

export const syncSlice = createSlice({
  name: 'sync',
  initialState: 'idle' as SyncPhase,
  reducers: {
    syncPhaseChanged: (_state, action: PayloadAction<SyncPhase>) =>
      action.payload,
  },
  extraReducers: builder => builder.addCase(signedIn, () => 'idle'),
});

export const { syncPhaseChanged } = syncSlice.actions;
