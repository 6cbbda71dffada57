import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  AlarmTombstone,
  SyncChanges,
  SyncedReminder,
  SyncedSettings,
} from '../../api/types';
import type { Alarm } from '../../domain/alarms/types';

/** Everything that can be synced. `settings` holds only the changed fields. */
export type UserData = SyncChanges;

const initialState: UserData = {
  alarms: [],
  deletedAlarms: [],
  settings: {},
  reminders: [],
};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    alarmSaved(state, { payload: alarm }: PayloadAction<Alarm>) {
      state.alarms = [
        ...state.alarms.filter(({ id }) => id !== alarm.id),
        alarm,
      ];
      state.deletedAlarms = state.deletedAlarms.filter(
        ({ id }) => id !== alarm.id,
      );
    },
    alarmDeleted(state, { payload: tombstone }: PayloadAction<AlarmTombstone>) {
      state.alarms = state.alarms.filter(({ id }) => id !== tombstone.id);
      state.deletedAlarms.push(tombstone);
    },
    settingsChanged(state, action: PayloadAction<SyncedSettings>) {
      Object.assign(state.settings, action.payload);
    },
    reminderChanged(
      state,
      { payload: reminder }: PayloadAction<SyncedReminder>,
    ) {
      state.reminders = [
        ...state.reminders.filter(({ key }) => key !== reminder.key),
        reminder,
      ];
    },
  },
});

export const { alarmSaved, alarmDeleted, settingsChanged, reminderChanged } =
  userDataSlice.actions;
