import { createSlice } from '@reduxjs/toolkit';
import type { ArmorSet } from '@/core/sets/armorSet';

export const savedSetsSlice = createSlice({
  name: 'savedSets',
  initialState: [] as ArmorSet[],
  reducers: {},
  selectors: { selectSavedSets: (state) => state },
});

export const { selectSavedSets } = savedSetsSlice.selectors;
