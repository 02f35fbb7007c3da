import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { charmsSlice } from './features/charms/slice';
import { entitlementSlice } from './features/entitlement/slice';
import { noticesSlice } from './features/notices';
import { savedSetsSlice } from './features/savedSets/slice';
import { scanSlice } from './features/scan/slice';
import { searchSlice } from './features/search/slice';
import { createStorageListener } from './features/storage/listener';
import { storageSlice } from './features/storage/slice';
import { wishlistSlice } from './features/wishlist/slice';
import type { Services } from './services';
import { createWriteQueue, type WriteQueue } from './services/storage/writeQueue';

const reducer = combineSlices(
  searchSlice,
  charmsSlice,
  savedSetsSlice,
  wishlistSlice,
  entitlementSlice,
  scanSlice,
  noticesSlice,
  storageSlice,
);

type ThunkTools = Services & { writeQueue: WriteQueue };

export function createStore(services: Services) {
  const extraArgument: ThunkTools = { ...services, writeQueue: createWriteQueue(services.storage) };
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The development checks walk the whole state on each action, which thousands of charms make slow.
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).prepend(
        createStorageListener(),
      ),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;
