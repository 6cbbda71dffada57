import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that are stored on this device and never synced. */
export type Preferences = {
  /** The zone at first launch, which picks a default favorite. */
  homeTimeZone: string;
  /** Android reports "denied" before its first prompt, so the app keeps count. */
  hasRequestedPermission: boolean;
  liveCountdownExchangeId: string | null;
  /** True until the user has been told that stored state was set aside. */
  hasUnreadableState: boolean;
};

const initialState: Preferences = {
  homeTimeZone: 'UTC',
  hasRequestedPermission: false,
  liveCountdownExchangeId: null,
  hasUnreadableState: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    unreadableStateAcknowledged(state) {
      state.hasUnreadableState = false;
    },
    liveCountdownChanged(state, action: PayloadAction<string | null>) {
      state.liveCountdownExchangeId = action.payload;
    },
  },
});

export const {
  permissionRequested,
  unreadableStateAcknowledged,
  liveCountdownChanged,
} = preferencesSlice.actions;
