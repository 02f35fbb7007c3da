import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { charmsSlice } from './features/charms/slice';
import { entitlementSlice } from './features/entitlement/slice';
import { noticesSlice } from './features/notices';
import { savedSetsSlice } from './features/savedSets/slice';
import { scanSlice } from './features/scan/slice';
import { searchSlice } from './features/search/slice';
import { wishlistSlice } from './features/wishlist/slice';
import type { Services } from './services';

const reducer = combineSlices(
  searchSlice,
  charmsSlice,
  savedSetsSlice,
  wishlistSlice,
  entitlementSlice,
  scanSlice,
  noticesSlice,
);

export function createStore(services: Services) {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The development checks walk the whole state on each action, which thousands of charms make slow.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
