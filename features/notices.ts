import { createSlice, nanoid, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

type Notice = { id: string; message: string; undo?: UnknownAction };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { current: null as Notice | null },
  reducers: {
    noticeShown: {
      prepare: (message: string, undo?: UnknownAction) => ({ payload: { id: nanoid(), message, undo } }),
      reducer: (_, { payload }: PayloadAction<Notice>) => ({ current: payload }),
    },
    noticeDismissed: () => ({ current: null }),
  },
  selectors: { selectNotice: (state) => state.current },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
export const { selectNotice } = noticesSlice.selectors;
