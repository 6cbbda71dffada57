import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
} from '../../domain/entitlement/entitlement';

/** The last entitlement that the store reported. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementReceived: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
