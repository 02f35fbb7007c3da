import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/entitlement/record';
import { adsHidden, withNoFutureAds, withShareCompleted } from '@/core/entitlement/rules';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';

type WaitingSet = { set: ArmorSet; query: SearchQuery };

const initialState = {
  record: FREE_ENTITLEMENT,
  /** The clock's last reading. It is read again whenever the answer of a rule could change. */
  now: 0,
  /** The set that the player was saving when they met the limit. */
  waitingSet: null as WaitingSet | null,
  purchasePending: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementRestored(state, { payload }: PayloadAction<Entitlement>) {
      state.record = payload;
    },
    clockRead(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
      state.record = withNoFutureAds(state.record, now);
    },
    shareCompleted(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
      state.record = withShareCompleted(state.record, now);
    },
    adShown(state, { payload: now }: PayloadAction<number>) {
      state.record.lastAdShownAt = now;
    },
    adClosed(state, { payload: now }: PayloadAction<number>) {
      state.record.lastAdClosedAt = now;
    },
    waitingSetChanged(state, { payload }: PayloadAction<WaitingSet | null>) {
      state.waitingSet = payload;
    },
  },
  selectors: {
    selectEntitlement: (state) => state.record,
    selectAdsHidden: (state) => adsHidden(state.record, state.now),
    selectWaitingSet: (state) => state.waitingSet,
  },
});

export const { entitlementRestored, clockRead, shareCompleted, adShown, adClosed, waitingSetChanged } =
  entitlementSlice.actions;
export const { selectEntitlement, selectAdsHidden, selectWaitingSet } = entitlementSlice.selectors;
