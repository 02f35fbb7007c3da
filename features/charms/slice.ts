import { createSlice } from '@reduxjs/toolkit';
import type { OwnedCharm } from '@/core/sets/armorSet';

export const charmsSlice = createSlice({
  name: 'charms',
  initialState: [] as OwnedCharm[],
  reducers: {},
  selectors: { selectCharms: (state) => state },
});

export const { selectCharms } = charmsSlice.selectors;
