import { APP_VERSION } from '@/services/storage/appVersion';
import { byteLength, valueText } from '@/services/storage/storedValue';
import type { AppThunk, RootState } from '@/store';
import { noticeShown } from '../notices';
import { COLLECTIONS, storageKey, type Values } from './collections';
import { selectIsOpen, selectStanding, writeEnded, type CollectionName } from './slice';

const SLOW_WRITE_MS = 10_000;

function textOf<Name extends CollectionName>(state: RootState, name: Name, value: Values[Name]): string {
  const { unreadable } = selectStanding(state, name);
  return valueText(COLLECTIONS[name].layout, { value, unreadable }, APP_VERSION);
}

/** Whether a collection can take this next value. If not, the player is told why. */
export const mayStore =
  <Name extends CollectionName>(name: Name, next: Values[Name]): AppThunk<boolean> =>
  (dispatch, getState) => {
    const { label, maxBytes } = COLLECTIONS[name];
    if (!selectIsOpen(getState(), name)) {
      dispatch(noticeShown(`Not saved: your ${label} could not be loaded. Restart the app to try again.`));
      return false;
    }
    if (byteLength(textOf(getState(), name, next)) > maxBytes) {
      dispatch(noticeShown(`Not saved: the storage for your ${label} is full. Delete some entries first.`));
      return false;
    }
    return true;
  };

/** True once the collection's present value is on disk. */
export const flushStorage =
  <Name extends CollectionName>(name: Name): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { writeQueue }) => {
    if (!selectIsOpen(getState(), name)) return false;
    const { label, select } = COLLECTIONS[name];

    function report(written: boolean) {
      if (selectStanding(getState(), name).unsaved === !written) return;
      dispatch(writeEnded({ name, written }));
      if (!written) dispatch(noticeShown(`Could not save your ${label}. Trying again.`));
    }

    const slowWarning = setTimeout(() => report(false), SLOW_WRITE_MS);
    const written = await writeQueue.write(
      storageKey(name),
      () => select(getState()),
      (value) => textOf(getState(), name, value),
    );
    clearTimeout(slowWarning);
    report(written);
    return written;
  };
