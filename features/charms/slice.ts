import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RegisteredCharm } from '@/core/charms/records';
import { withRecord, withoutRecord } from '../recordLists';

/** Newest first. */
export const charmsSlice = createSlice({
  name: 'charms',
  initialState: [] as RegisteredCharm[],
  reducers: {
    charmsRestored: (_, { payload }: PayloadAction<RegisteredCharm[]>) => payload,
    charmsAdded: (state, { payload }: PayloadAction<RegisteredCharm[]>) => [...payload, ...original(state)!],
    charmSaved: (state, { payload }: PayloadAction<{ record: RegisteredCharm; at?: number }>) =>
      withRecord(original(state)!, payload.record, payload.at),
    charmDeleted: (state, { payload: id }: PayloadAction<string>) => withoutRecord(original(state)!, id),
  },
  selectors: {
    selectCharms: (state) => state,
    selectCharm: (state, id: string | undefined) => state.find((charm) => charm.id === id),
  },
});

export const { charmsRestored, charmsAdded, charmSaved, charmDeleted } = charmsSlice.actions;
export const { selectCharms, selectCharm } = charmsSlice.selectors;
