import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/entitlement/record';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { record: FREE_ENTITLEMENT },
  reducers: {
    entitlementRestored(state, { payload }: PayloadAction<Entitlement>) {
      state.record = payload;
    },
  },
  selectors: { selectEntitlement: (state) => state.record },
});

export const { entitlementRestored } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
