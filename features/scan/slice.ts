import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GameLanguage } from '@/core/scan/types';

export const scanSlice = createSlice({
  name: 'scan',
  initialState: { language: 'en' as GameLanguage },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<GameLanguage>) {
      state.language = payload;
    },
  },
  selectors: { selectGameLanguage: (state) => state.language },
});

export const { languageChosen } = scanSlice.actions;
export const { selectGameLanguage } = scanSlice.selectors;
