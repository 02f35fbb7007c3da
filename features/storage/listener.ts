import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '@/store';
import { COLLECTIONS } from './collections';
import { COLLECTION_NAMES, selectIsOpen, selectStanding } from './slice';
import { flushStorage } from './thunks';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

/** Writes a collection after each change to it, and again after a failure until the write succeeds. */
export function createStorageListener() {
  const listener = createListenerMiddleware();
  const listen = listener.startListening.withTypes<RootState, AppDispatch>();

  for (const name of COLLECTION_NAMES) {
    const { select } = COLLECTIONS[name];
    const isUnsaved = (state: RootState) => selectStanding(state, name).unsaved;
    listen({
      predicate: (_, state, before) => selectIsOpen(before, name) && select(state) !== select(before),
      effect: (_, { dispatch }) => void dispatch(flushStorage(name)),
    });
    listen({
      predicate: (_, state, before) => isUnsaved(state) && !isUnsaved(before),
      async effect(_, { dispatch, getState, delay, cancelActiveListeners }) {
        cancelActiveListeners();
        for (let wait = FIRST_RETRY_MS; isUnsaved(getState()); wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
          await delay(wait);
          await dispatch(flushStorage(name));
        }
      },
    });
  }
  return listener.middleware;
}
