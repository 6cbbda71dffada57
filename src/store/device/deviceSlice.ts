import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Services } from '../../services/Services';

export type DeviceSettings = {
  timeZone: string;
  locales: string[];
  uses24HourClock: boolean;
};

type DeviceState = DeviceSettings & { isOnline: boolean };

export function readDeviceSettings({
  clock,
  locale,
}: Services): DeviceSettings {
  return {
    timeZone: clock.getTimeZone(),
    locales: locale.getLocales(),
    uses24HourClock: locale.uses24HourClock(),
  };
}

const initialState: DeviceState = {
  timeZone: 'UTC',
  locales: [],
  uses24HourClock: true,
  isOnline: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceSettingsRead(state, { payload }: PayloadAction<DeviceSettings>) {
      state.timeZone = payload.timeZone;
      state.uses24HourClock = payload.uses24HourClock;
      // An equal array must keep its identity, or all text would be rebuilt.
      if (state.locales.join() !== payload.locales.join()) {
        state.locales = payload.locales;
      }
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { deviceSettingsRead, connectivityChanged } = deviceSlice.actions;
