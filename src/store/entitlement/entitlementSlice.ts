import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
} from '../../domain/entitlement/entitlement';

/** The last entitlement that the store reported. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    // An equal value keeps its identity, or every foreground would save the state.
    entitlementReceived: (state, { payload }: PayloadAction<Entitlement>) =>
      shallowEqual(state, payload) ? state : payload,
  },
});

export const { entitlementReceived } = entitlementSlice.actions;
