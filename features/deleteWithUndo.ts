import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/store';
import { noticeShown } from './notices';

type List<Item> = {
  select(state: RootState): Item[];
  deleted(id: string): UnknownAction;
  putBack(place: { record: Item; at: number }): UnknownAction;
  message: string;
};

/** Makes the thunk that deletes a record of a list. Undo puts it back in its place. */
export const deleteWithUndo =
  <Item extends { id: string }>({ select, deleted, putBack, message }: List<Item>) =>
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const records = select(getState());
    const at = records.findIndex((record) => record.id === id);
    if (at < 0) return;
    dispatch(deleted(id));
    dispatch(noticeShown(message, putBack({ record: records[at], at })));
  };
