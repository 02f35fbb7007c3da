import { clearAllListeners } from '@reduxjs/toolkit';
import { loadStorage } from '@/features/storage/loading';
import { COLLECTION_NAMES, collectionOpened } from '@/features/storage/slice';
import { deviceServices, type Services } from '@/services';
import { createStore } from '@/store';
import { createMemoryStorage } from './memoryStorage';

export { createMemoryStorage };

const stores = [];

// A store whose writes fail would otherwise go on trying after its test.
afterEach(() => stores.splice(0).forEach((store) => store.dispatch(clearAllListeners())));

/** A store that has not read its storage yet. */
export function createUnreadStore(overrides: Partial<Services> = {}) {
  const store = createStore({
    ...deviceServices,
    lightTap() {},
    storage: createMemoryStorage(),
    ...overrides,
  });
  stores.push(store);
  return store;
}

/** A fresh install, ready at once. To see or break its disk, pass `storage: createMemoryStorage()`. */
export function createTestStore(overrides: Partial<Services> = {}) {
  const store = createUnreadStore(overrides);
  COLLECTION_NAMES.forEach((name) => store.dispatch(collectionOpened({ name, unreadable: [] })));
  return store;
}

/** The app as it starts on what `overrides.storage` already holds. */
export async function launchTestStore(overrides: Partial<Services>) {
  const store = createUnreadStore(overrides);
  await store.dispatch(loadStorage());
  return store;
}
