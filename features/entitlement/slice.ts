import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/entitlement/record';
import { adsHidden, withNoFutureAds, withShareCompleted } from '@/core/entitlement/rules';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';

export type StoreTask = 'buyPro' | 'restore';
type WaitingSet = { set: ArmorSet; query: SearchQuery };

const initialState = {
  record: FREE_ENTITLEMENT,
  /** The clock's last reading. It is read again whenever the answer of a rule could change. */
  now: 0,
  /** The set that the player was saving when they met the limit. */
  waitingSet: null as WaitingSet | null,
  purchasePending: false,
  storeTask: null as StoreTask | null,
  /** Counts grants of Pro, which tells an answer that was on its way during one from a later answer. */
  grantCount: 0,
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
    proGranted(state) {
      state.record.proOwned = true;
      state.purchasePending = false;
      state.grantCount += 1;
    },
    proNotOwned(state) {
      state.record.proOwned = false;
      state.purchasePending = false;
    },
    purchaseLeftPending(state) {
      state.purchasePending = true;
    },
    storeTaskChanged(state, { payload }: PayloadAction<StoreTask | null>) {
      state.storeTask = payload;
    },
    /** Leaving drops the waiting set, unless a payment that would save it is still under way. */
    offerLeft(state) {
      if (!state.purchasePending && state.storeTask === null) state.waitingSet = null;
    },
    waitingSetChanged(state, { payload }: PayloadAction<WaitingSet | null>) {
      state.waitingSet = payload;
    },
  },
  selectors: {
    selectEntitlement: (state) => state.record,
    selectAdsHidden: (state) => adsHidden(state.record, state.now),
    selectWaitingSet: (state) => state.waitingSet,
    selectPurchasePending: (state) => state.purchasePending,
    selectStoreTask: (state) => state.storeTask,
    selectGrantCount: (state) => state.grantCount,
  },
});

export const {
  entitlementRestored,
  clockRead,
  shareCompleted,
  adShown,
  adClosed,
  proGranted,
  proNotOwned,
  purchaseLeftPending,
  storeTaskChanged,
  offerLeft,
  waitingSetChanged,
} = entitlementSlice.actions;
export const {
  selectEntitlement,
  selectAdsHidden,
  selectWaitingSet,
  selectPurchasePending,
  selectStoreTask,
  selectGrantCount,
} = entitlementSlice.selectors;
