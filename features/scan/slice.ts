import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CharmSpec } from '@/core/charms/traits';
import { EMPTY_LIST, type CandidateList } from '@/core/scan/candidates/list';
import type { GameLanguage } from '@/core/scan/types';

const rowWith = ({ candidates }: CandidateList, id: number) => candidates.find((row) => row.id === id);

export const scanSlice = createSlice({
  name: 'scan',
  initialState: { language: 'en' as GameLanguage, list: EMPTY_LIST },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<GameLanguage>) {
      state.language = payload;
    },
    listAdvanced(state, { payload }: PayloadAction<CandidateList>) {
      state.list = payload;
    },
    candidateTicked(state, { payload }: PayloadAction<{ id: number; ticked: boolean }>) {
      const row = rowWith(state.list, payload.id);
      if (row) row.ticked = payload.ticked;
    },
    candidateEdited(state, { payload }: PayloadAction<{ id: number; charm: CharmSpec }>) {
      const row = rowWith(state.list, payload.id);
      if (!row) return;
      row.edited = payload.charm;
      row.ticked ??= true;
    },
    scanEnded(state) {
      state.list = EMPTY_LIST;
    },
  },
  selectors: {
    selectGameLanguage: (state) => state.language,
    selectCandidateList: (state) => state.list,
    selectCandidates: (state) => state.list.candidates,
    selectSight: (state) => state.list.sight,
  },
});

export const { languageChosen, listAdvanced, candidateTicked, candidateEdited, scanEnded } =
  scanSlice.actions;
export const { selectGameLanguage, selectCandidateList, selectCandidates, selectSight } = scanSlice.selectors;
