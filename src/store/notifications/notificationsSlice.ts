import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermissions } from '../../services/NotificationService';

type NotificationsState = {
  /** Absent until the first replan of this process. */
  permissions?: NotificationPermissions;
  /** When the first notification that did not fit the queue is due. */
  firstUnscheduledMs?: number;
  /** True when the last replan could not schedule everything it planned. */
  hasFailed: boolean;
};

const initialState: NotificationsState = { hasFailed: false };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    replanFinished: (_state, action: PayloadAction<NotificationsState>) =>
      action.payload,
    replanFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { replanFinished, replanFailed } = notificationsSlice.actions;
