import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_QUERY, type SearchQuery } from '@/core/sets/query';

export const searchSlice = createSlice({
  name: 'search',
  initialState: { query: EMPTY_QUERY, searching: false },
  reducers: {
    queryRestored(state, { payload }: PayloadAction<SearchQuery>) {
      state.query = payload;
    },
  },
  selectors: { selectQuery: (state) => state.query, selectIsSearching: (state) => state.searching },
});

export const { queryRestored } = searchSlice.actions;
export const { selectQuery, selectIsSearching } = searchSlice.selectors;
