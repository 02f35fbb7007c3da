import { charmProblem } from '@/core/charms/problems';
import { wilds } from '@/core/game/wilds';
import { EMPTY_QUERY } from '@/core/sets/query';
import { byteLength } from '@/services/storage/storedValue';
import {
  createMemoryStorage,
  createTestStore,
  createUnreadStore,
  launchTestStore,
} from '@/testing/createTestStore';
import { ATTACK_CHARM, ATTACK_SUGGESTION, level, makeCharms, makeSavedSets } from '@/testing/sampleRecords';
import { charmsRestored, selectCharms } from '../charms/slice';
import { deleteCharm, registerCharms } from '../charms/thunks';
import { entitlementRestored, selectEntitlement } from '../entitlement/slice';
import { selectNotice } from '../notices';
import { savedSetsRestored, selectSavedSets } from '../savedSets/slice';
import { saveSet } from '../savedSets/thunks';
import { languageChosen } from '../scan/slice';
import { queryRestored } from '../search/slice';
import { selectWishlist } from '../wishlist/slice';
import { addToWishlist } from '../wishlist/thunks';
import { COLLECTIONS, storageKey } from './collections';
import { loadCollection, loadStorage, recoverCollection } from './loading';
import { COLLECTION_NAMES, faultsAccepted, selectHasEntered, selectStanding } from './slice';
import { flushStorage } from './thunks';

const CHARMS = storageKey('charms');
const [SET] = makeSavedSets(1);

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const valuesOf = (store) => COLLECTION_NAMES.map((name) => COLLECTIONS[name].select(store.getState()));
const standingOf = (store, name = 'charms') => selectStanding(store.getState(), name);
const noticeOf = (store) => selectNotice(store.getState())?.message;
const register = (store) => store.dispatch(registerCharms([ATTACK_CHARM], 'manual'));
const charmsAfterLaunch = async (storage) => selectCharms((await launchTestStore({ storage })).getState());
const changeEntitlement = (store, fields) =>
  store.dispatch(entitlementRestored({ ...selectEntitlement(store.getState()), ...fields }));

function changeEverything(store) {
  store.dispatch(
    queryRestored({ ...EMPTY_QUERY, skills: [level('agitator', 5)], excludedPieceIds: SET.pieceIds }),
  );
  store.dispatch(addToWishlist(ATTACK_SUGGESTION));
  register(store);
  store.dispatch(saveSet(SET, SET.query));
  changeEntitlement(store, { proOwned: true });
  store.dispatch(languageChosen('ja'));
}

async function storageWithCharms(count) {
  const storage = createMemoryStorage();
  createTestStore({ storage }).dispatch(charmsRestored(makeCharms(count)));
  await settle();
  return storage;
}

beforeEach(() => jest.useFakeTimers());

describe('writing', () => {
  test('every collection comes back after a restart', async () => {
    const storage = createMemoryStorage();
    const store = await launchTestStore({ storage });
    changeEverything(store);
    await settle();
    expect(storage.values.size).toBe(COLLECTION_NAMES.length);
    expect(valuesOf(await launchTestStore({ storage }))).toEqual(valuesOf(store));
  });

  test('starting writes nothing', async () => {
    const storage = await storageWithCharms(3);
    const setItem = jest.spyOn(storage, 'setItem');
    await launchTestStore({ storage });
    await settle(60_000);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('a slow write is not overtaken, and the changes made meanwhile share one write', async () => {
    const storage = createMemoryStorage();
    const write = storage.setItem;
    const setItem = jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce((key, text) =>
        new Promise((go) => setTimeout(go, 500)).then(() => write(key, text)),
      );
    const store = createTestStore({ storage });
    for (let n = 0; n < 4; n++) {
      register(store);
      await settle(10);
    }
    await settle(500);
    expect(setItem).toHaveBeenCalledTimes(2);
    expect(await charmsAfterLaunch(storage)).toHaveLength(4);
  });

  test('a failed write is told, keeps the state and is tried until it succeeds', async () => {
    const storage = createMemoryStorage();
    const store = createTestStore({ storage });
    storage.failWrites = true;
    register(store);
    await settle(120_000);
    expect(noticeOf(store)).toBe('Could not save your charms. Trying again.');
    expect(selectCharms(store.getState())).toHaveLength(1);
    expect(standingOf(store).unsaved).toBe(true);

    storage.failWrites = false;
    await settle(15_000);
    expect(standingOf(store).unsaved).toBe(false);
    expect(await charmsAfterLaunch(storage)).toHaveLength(1);
  });

  test('a write that never answers is told', async () => {
    const store = createTestStore({
      storage: { ...createMemoryStorage(), setItem: () => new Promise(() => {}) },
    });
    register(store);
    await settle(10_000);
    expect(noticeOf(store)).toMatch(/Could not save your charms/);
  });

  test('a flush is true only when the present value is on disk', async () => {
    const storage = createMemoryStorage();
    const store = createTestStore({ storage });
    storage.failWrites = true;
    changeEntitlement(store, { proOwned: true });
    expect(await store.dispatch(flushStorage('entitlement'))).toBe(false);
    storage.failWrites = false;
    expect(await store.dispatch(flushStorage('entitlement'))).toBe(true);
    expect(storage.values.get(storageKey('entitlement'))).toContain('"proOwned":true');
  });

  test('a tick that was lost between the two writes is made at the next start', async () => {
    const storage = createMemoryStorage();
    const store = createTestStore({ storage });
    store.dispatch(addToWishlist(ATTACK_SUGGESTION));
    await settle(1000);
    const beforeTick = storage.values.get(storageKey('wishlist'));
    register(store);
    await settle(1000);
    storage.values.set(storageKey('wishlist'), beforeTick);
    const restarted = await launchTestStore({ storage });
    expect(selectWishlist(restarted.getState())).toEqual(selectWishlist(store.getState()));
  });
});

describe('a value that cannot be read', () => {
  const texts = {
    empty: ['', 'damaged'],
    'cut short': ['{"format":1,"data":[{"id":', 'damaged'],
    null: ['null', 'damaged'],
    'without a format': ['[]', 'damaged'],
    'of the wrong kind': ['{"format":1,"data":7}', 'damaged'],
    'from a newer version': ['{"format":2,"rows":{}}', 'newer'],
  };

  test.each(Object.entries(texts))('%s: is never overwritten', async (_, [text, status]) => {
    const stored = Object.fromEntries(COLLECTION_NAMES.map((name) => [storageKey(name), text]));
    const storage = createMemoryStorage(stored);
    const store = await launchTestStore({ storage });
    expect(selectHasEntered(store.getState())).toBe(false);
    store.dispatch(faultsAccepted());
    changeEverything(store);
    await settle(60_000);
    for (const name of COLLECTION_NAMES) {
      expect(standingOf(store, name).status).toBe(status);
      expect(await store.dispatch(flushStorage(name))).toBe(false);
    }
    expect(Object.fromEntries(storage.values)).toEqual(stored);
  });

  test('after a failed read, saves are refused until trying again works', async () => {
    const storage = await storageWithCharms(3);
    storage.failReads = true;
    const store = await launchTestStore({ storage });
    store.dispatch(faultsAccepted());
    expect(standingOf(store).status).toBe('failed');
    expect(register(store)).toBe(false);
    expect(noticeOf(store)).toMatch(/could not be loaded/);

    storage.failReads = false;
    expect(await store.dispatch(loadCollection('charms'))).toBe(true);
    expect(register(store)).toBe(true);
    await settle();
    expect(await charmsAfterLaunch(storage)).toHaveLength(4);
  });

  async function storeWaitingOnSlowReads() {
    const storage = await storageWithCharms(3);
    const read = storage.getItem;
    let left = COLLECTION_NAMES.length;
    storage.getItem = async (key) => {
      const text = await read(key);
      if (left-- > 0) await new Promise((go) => setTimeout(go, 30_000));
      return text;
    };
    const store = createUnreadStore({ storage });
    store.dispatch(loadStorage());
    await settle(5000);
    return store;
  }

  test('a slow read is told, and the app opens when it answers', async () => {
    const store = await storeWaitingOnSlowReads();
    expect(standingOf(store).status).toBe('slow');
    await settle(30_000);
    expect(selectHasEntered(store.getState())).toBe(true);
    expect(selectCharms(store.getState())).toHaveLength(3);
  });

  test('a slow read that answers after a second one does not undo later changes', async () => {
    const store = await storeWaitingOnSlowReads();
    await store.dispatch(loadCollection('charms'));
    register(store);
    await settle(30_000);
    expect(selectCharms(store.getState())).toHaveLength(4);
  });

  test('a late entitlement keeps both what was stored and what was earned meanwhile', async () => {
    const storage = createMemoryStorage();
    changeEntitlement(createTestStore({ storage }), { perkExpiresAt: 9000 });
    await settle();
    storage.failReads = true;
    const store = await launchTestStore({ storage });
    store.dispatch(faultsAccepted());
    changeEntitlement(store, { proOwned: true, perkExpiresAt: 5000 });
    storage.failReads = false;
    await store.dispatch(loadCollection('entitlement'));
    await settle();
    const restarted = await launchTestStore({ storage });
    expect(selectEntitlement(restarted.getState())).toMatchObject({ proOwned: true, perkExpiresAt: 9000 });
  });

  test('recovering keeps a copy and every whole record, and changes nothing if the copy fails', async () => {
    const storage = await storageWithCharms(10);
    const damaged = storage.values.get(CHARMS).slice(0, -30);
    storage.values.set(CHARMS, damaged);
    const store = await launchTestStore({ storage });

    storage.failWrites = true;
    expect(await store.dispatch(recoverCollection('charms'))).toBe(false);
    expect(standingOf(store).status).toBe('damaged');

    storage.failWrites = false;
    expect(await store.dispatch(recoverCollection('charms'))).toBe(true);
    expect(storage.values.get(`${CHARMS}.damaged.${Date.now()}`)).toBe(damaged);
    expect(await charmsAfterLaunch(storage)).toEqual(makeCharms(9));
  });

  test('recovering leaves a newer version alone', async () => {
    const storage = createMemoryStorage({ [CHARMS]: '{"format":2}' });
    const store = await launchTestStore({ storage });
    expect(await store.dispatch(recoverCollection('charms'))).toBe(false);
    expect([...storage.values.values()]).toEqual(['{"format":2}']);
  });
});

describe('single records', () => {
  test('bad records cost nothing else, and they and removed ids survive later writes', async () => {
    const storage = await storageWithCharms(3);
    const stored = JSON.parse(storage.values.get(CHARMS));
    const [first, second, third] = stored.data;
    const removed = { ...second, skills: 'skill-of-old:2' };
    const bad = [
      null,
      'charm',
      { ...third, slots: '9' },
      { ...third, createdAt: 1e99 },
      { ...first, rarity: 8 },
    ];
    storage.values.set(CHARMS, JSON.stringify({ ...stored, data: [first, ...bad, removed] }));

    const store = await launchTestStore({ storage });
    expect(selectCharms(store.getState()).map((charm) => charm.id)).toEqual([first.id, second.id]);
    expect(standingOf(store).unreadable).toHaveLength(bad.length);
    store.dispatch(deleteCharm(first.id));
    await settle();
    expect(JSON.parse(storage.values.get(CHARMS)).data).toEqual([removed, ...bad]);
  });
});

describe('size', () => {
  const longest = (rows, count) =>
    rows
      .map((row) => row.id)
      .sort((a, b) => b.length - a.length)
      .slice(0, count);

  test('5,000 charms and 1,000 very large sets fit together', async () => {
    const storage = await storageWithCharms(4999);
    const store = await launchTestStore({ storage });
    const query = {
      ...SET.query,
      skills: longest(wilds.skills, 20).map((id) => level(id, 1)),
      excludedPieceIds: wilds.armor.map((piece) => piece.id),
    };
    const large = { name: '護'.repeat(40), decorationIds: longest(wilds.decorations, 21), query };
    store.dispatch(savedSetsRestored(makeSavedSets(999).map((set) => ({ ...set, ...large }))));
    expect(register(store)).toBe(true);
    expect(store.dispatch(saveSet(SET, query))).toBe(true);
    await settle();

    const sizes = [...storage.values.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
    const restarted = (await launchTestStore({ storage })).getState();
    expect([selectCharms(restarted).length, selectSavedSets(restarted).length]).toEqual([5000, 1000]);
    expect(selectCharms(restarted).filter((charm) => charmProblem(wilds, charm))).toEqual([]);
  });

  test('a save past what Android can read back is refused, and deleting makes room', async () => {
    const storage = createMemoryStorage();
    const store = createTestStore({ storage });
    for (const batch of [2000, 200, 20, 1]) {
      while (store.dispatch(registerCharms(Array(batch).fill(ATTACK_CHARM), 'scan')));
    }
    expect(noticeOf(store)).toBe(
      'Not saved: the storage for your charms is full. Delete some entries first.',
    );
    await settle();
    expect(byteLength(storage.values.get(CHARMS))).toBeLessThanOrEqual(1_900_000);
    store.dispatch(deleteCharm(selectCharms(store.getState())[0].id));
    expect(store.dispatch(registerCharms([ATTACK_CHARM], 'scan'))).toBe(true);
  });
});
