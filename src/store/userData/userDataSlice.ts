import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncChanges } from '../../api/types';
import { mergeServerState } from '../../domain/sync/mergeServerState';
import {
  applyEdit,
  stampQueue,
  type ClockReading,
} from '../../domain/sync/queue';
import type { SyncRecord } from '../../domain/sync/records';
import { EMPTY_USER_DATA } from '../../domain/sync/userData';

// The domain functions compare by identity, so they get the state and not its draft.
export const userDataSlice = createSlice({
  name: 'userData',
  initialState: EMPTY_USER_DATA,
  reducers: {
    recordEdited: (state, action: PayloadAction<SyncRecord>) =>
      applyEdit(original(state)!, action.payload),
    queueStamped: (state, action: PayloadAction<ClockReading>) =>
      stampQueue(original(state)!, action.payload),
    serverStateReceived: (state, action: PayloadAction<SyncChanges>) =>
      mergeServerState(original(state)!, action.payload),
    userDataReplaced: (_state, action: PayloadAction<SyncChanges>) =>
      mergeServerState(EMPTY_USER_DATA, action.payload),
    tombstonesDiscarded(state) {
      for (const { id } of state.deletedAlarms) {
        delete state.queue[id];
      }
      state.deletedAlarms = [];
    },
  },
});

export const {
  recordEdited,
  queueStamped,
  serverStateReceived,
  userDataReplaced,
  tombstonesDiscarded,
} = userDataSlice.actions;
