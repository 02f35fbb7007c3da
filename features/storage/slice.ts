import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const COLLECTION_NAMES = [
  'charms',
  'savedSets',
  'wishlist',
  'entitlement',
  'query',
  'language',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type ReadFault = 'failed' | 'slow' | 'damaged' | 'newer';

/** Only an open collection is ever written. */
type Standing = { status: 'reading' | 'open' | ReadFault; unreadable: string[]; unsaved: boolean };

const UNREAD: Standing = { status: 'reading', unreadable: [], unsaved: false };

type Named<Fields = unknown> = PayloadAction<{ name: CollectionName } & Fields>;

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    entered: false,
    collections: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, UNREAD])) as Record<
      CollectionName,
      Standing
    >,
  },
  reducers: {
    collectionOpened(state, { payload }: Named<{ unreadable: string[] }>) {
      state.collections[payload.name] = { status: 'open', unreadable: payload.unreadable, unsaved: false };
      state.entered ||= COLLECTION_NAMES.every((name) => state.collections[name].status === 'open');
    },
    readFaulted(state, { payload }: Named<{ fault: ReadFault }>) {
      state.collections[payload.name] = { ...UNREAD, status: payload.fault };
    },
    writeEnded(state, { payload }: Named<{ written: boolean }>) {
      state.collections[payload.name].unsaved = !payload.written;
    },
    faultsAccepted(state) {
      state.entered = true;
    },
  },
  selectors: {
    selectHasEntered: (state) => state.entered,
    selectStanding: (state, name: CollectionName) => state.collections[name],
    selectIsOpen: (state, name: CollectionName) => state.collections[name].status === 'open',
    selectHasReadFault: (state) =>
      Object.values(state.collections).some(({ status }) => status !== 'open' && status !== 'reading'),
  },
});

export const { collectionOpened, readFaulted, writeEnded, faultsAccepted } = storageSlice.actions;
export const { selectHasEntered, selectStanding, selectIsOpen, selectHasReadFault } = storageSlice.selectors;
