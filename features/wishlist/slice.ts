import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isHunted, isHunting, type Wish } from '@/core/charms/wishes';
import type { CharmTraits } from '@/core/game/types';
import { withRecord, withoutRecord } from '../recordLists';

/** Newest first. */
export const wishlistSlice = createSlice({
  name: 'wishlist',
  initialState: [] as Wish[],
  reducers: {
    wishlistRestored: (_, { payload }: PayloadAction<Wish[]>) => payload,
    wishAdded: (state, { payload }: PayloadAction<{ record: Wish; at?: number }>) =>
      withRecord(original(state)!, payload.record, payload.at),
    wishesObtained(state, { payload }: PayloadAction<{ id: string; obtainedAt: number }[]>) {
      const times = new Map(payload.map(({ id, obtainedAt }) => [id, obtainedAt]));
      return original(state)!.map((wish) =>
        times.has(wish.id) ? { ...wish, obtainedAt: times.get(wish.id)! } : wish,
      );
    },
    wishDeleted: (state, { payload: id }: PayloadAction<string>) => withoutRecord(original(state)!, id),
  },
  selectors: {
    selectWishlist: (state) => state,
    selectIsHunted: (state, wanted: CharmTraits) => isHunted(state, wanted),
  },
});

export const { wishlistRestored, wishAdded, wishesObtained, wishDeleted } = wishlistSlice.actions;
export const { selectWishlist, selectIsHunted } = wishlistSlice.selectors;

export const selectWishesHuntedFirst = createSelector([selectWishlist], (wishes) => [
  ...wishes.filter(isHunting),
  ...wishes.filter((wish) => !isHunting(wish)),
]);
