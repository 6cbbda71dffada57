import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';
import type { Alarm } from '../domain/alarms/types';

export type Toast = {
  messageKey: ParseKeys;
  /** Adds Undo, which restores this alarm. */
  deletedAlarm?: Alarm;
};

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => action.payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
