import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { hasSameGear, type SavedSet } from '@/core/sets/savedSet';
import { withRecord, withoutRecord } from '../recordLists';

/** Newest first. */
export const savedSetsSlice = createSlice({
  name: 'savedSets',
  initialState: [] as SavedSet[],
  reducers: {
    savedSetsRestored: (_, { payload }: PayloadAction<SavedSet[]>) => payload,
    setSaved: (state, { payload }: PayloadAction<SavedSet>) => withRecord(original(state)!, payload),
    setDeleted: (state, { payload: id }: PayloadAction<string>) => withoutRecord(original(state)!, id),
  },
  selectors: {
    selectSavedSets: (state) => state,
    selectSavedSet: (state, id: string) => state.find((saved) => saved.id === id),
  },
});

export const { savedSetsRestored, setSaved, setDeleted } = savedSetsSlice.actions;
export const { selectSavedSets, selectSavedSet } = savedSetsSlice.selectors;

/** Remembered, since each result card asks again after every action. */
export const selectIsSetSaved = createSelector(
  [selectSavedSets, (_, set: ArmorSet) => set, (_, __, query: SearchQuery) => query],
  (savedSets, set, query) => savedSets.some((saved) => hasSameGear(saved, set, query)),
);
