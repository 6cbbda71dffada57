import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './device/deviceSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { preferencesSlice } from './preferencesSlice';
import { scheduleSlice } from './schedule/scheduleSlice';
import { accountSlice } from './sync/accountSlice';
import { syncSlice } from './sync/syncSlice';
import { toastSlice } from './toastSlice';
import { userDataSlice } from './userData/userDataSlice';

export const rootReducer = combineSlices(
  accountSlice,
  deviceSlice,
  entitlementSlice,
  notificationsSlice,
  preferencesSlice,
  scheduleSlice,
  syncSlice,
  toastSlice,
  userDataSlice,
);
