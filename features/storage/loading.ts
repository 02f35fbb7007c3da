import { readValue, type Contents } from '@/services/storage/storedValue';
import type { AppThunk } from '@/store';
import { noticeShown } from '../notices';
import { catchUpWishlist } from '../wishlist/thunks';
import { COLLECTIONS, storageKey, type Values } from './collections';
import {
  COLLECTION_NAMES,
  collectionOpened,
  readFaulted,
  selectHasEntered,
  selectIsOpen,
  selectStanding,
  type CollectionName,
  type ReadFault,
} from './slice';
import { flushStorage } from './thunks';

const SLOW_READ_MS = 4000;

/** Without contents, the collection opens with the value that it has. */
const openCollection =
  <Name extends CollectionName>(name: Name, contents: Contents<Values[Name]> | null): AppThunk =>
  (dispatch, getState) => {
    const { select, restored, reconcile } = COLLECTIONS[name];
    const wasOpen = selectIsOpen(getState(), name);
    const isLate = !wasOpen && selectHasEntered(getState());
    if (contents) {
      const { value } = contents;
      dispatch(restored(isLate && reconcile ? reconcile(value, select(getState())) : value));
    }
    dispatch(collectionOpened({ name, unreadable: contents?.unreadable ?? [] }));
    if (isLate) dispatch(flushStorage(name));
    if (!wasOpen && (name === 'charms' || name === 'wishlist')) dispatch(catchUpWishlist());
  };

const takeText =
  <Name extends CollectionName>(name: Name, text: string | null): AppThunk =>
  (dispatch, _, { writeQueue }) => {
    const contents = text === null ? null : readValue(COLLECTIONS[name].layout, text);
    if (typeof contents === 'string') {
      dispatch(readFaulted({ name, fault: contents }));
    } else {
      writeQueue.noteOnDisk(storageKey(name), contents?.value);
      dispatch(openCollection(name, contents));
    }
  };

/** A slow read is reported but not given up: the collection opens whenever the answer comes. */
export const loadCollection =
  <Name extends CollectionName>(name: Name): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { storage }) => {
    const isOpen = () => selectIsOpen(getState(), name);
    const fault = (kind: ReadFault) => {
      if (!isOpen()) dispatch(readFaulted({ name, fault: kind }));
    };

    const slowWarning = setTimeout(() => fault('slow'), SLOW_READ_MS);
    try {
      const text = await storage.getItem(storageKey(name));
      // Another read may have answered first, and the player may have made changes since.
      if (isOpen()) return true;
      dispatch(takeText(name, text));
    } catch {
      fault('failed');
    } finally {
      clearTimeout(slowWarning);
    }
    return isOpen();
  };

export const loadStorage = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all(COLLECTION_NAMES.map((name) => dispatch(loadCollection(name))));

/** Copies a damaged value to a key of its own, and only then goes on with the records that are whole. */
export const recoverCollection =
  <Name extends CollectionName>(name: Name): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { storage, clock }) => {
    const { label, layout } = COLLECTIONS[name];
    const text = await storage.getItem(storageKey(name)).catch(() => null);
    if (text === null || readValue(layout, text) !== 'damaged') return dispatch(loadCollection(name));
    try {
      await storage.setItem(`${storageKey(name)}.damaged.${clock.now()}`, text);
    } catch {
      return false;
    }
    if (selectIsOpen(getState(), name)) return true;

    const value = layout.salvage?.(text);
    dispatch(openCollection(name, value ? { value, unreadable: [] } : null));
    if (Array.isArray(value)) dispatch(noticeShown(`Entries recovered in your ${label}: ${value.length}.`));
    await dispatch(flushStorage(name));
    return true;
  };

/** Takes over what another browser window stored, so that the next write here does not undo it. */
export const adoptOutsideWrite =
  (key: string, text: string): AppThunk =>
  (dispatch, getState) => {
    // Each window keeps its own search, which would otherwise change under its results.
    const name = COLLECTION_NAMES.find((candidate) => candidate !== 'query' && storageKey(candidate) === key);
    if (name && !selectStanding(getState(), name).unsaved) dispatch(takeText(name, text));
  };
