import { addDays } from 'date-fns';
import { createStandInBilling } from '@/services/billing/standInBilling';
import { deviceClock } from '@/services/clock';
import { createListeners } from '@/services/listeners';
import { createMemoryStorage, createTestStore, launchTestStore } from '@/testing/createTestStore';
import { makeSavedSets } from '@/testing/sampleRecords';
import { savedSetsRestored, selectSavedSets } from '../savedSets/slice';
import { storageKey } from '../storage/collections';
import { shareForPerk } from './perk';
import { checkPro, listenToStore, runStoreTask } from './pro';
import { saveWithinLimit } from './saving';
import { offerLeft, proGranted, selectAdsHidden, selectEntitlement, selectPurchasePending } from './slice';

const SETS = makeSavedSets(13);

function start({ sets = 10, billing = {}, ...services } = {}) {
  const updates = createListeners();
  const store = createTestStore({
    billing: { ...createStandInBilling(() => null), onUpdate: updates.add, ...billing },
    sharePromo: async () => 'shared',
    ...services,
  });
  store.dispatch(savedSetsRestored(SETS.slice(0, sets)));
  store.dispatch(listenToStore());
  return {
    dispatch: store.dispatch,
    read: (selector) => selector(store.getState()),
    save: (n) => store.dispatch(saveWithinLimit(SETS[n], SETS[n].query)),
    savedCount: () => selectSavedSets(store.getState()).length,
    hasPro: () => selectEntitlement(store.getState()).proOwned,
    tellUpdate: updates.tell,
  };
}

const answers = (status) => async () => ({ status, finish: async () => undefined });

describe('the free limit', () => {
  test('a double tap on the tenth set saves it once and does not meet the limit', () => {
    const { save, savedCount } = start({ sets: 9 });
    expect([save(9), save(9), save(10), savedCount()]).toEqual([true, true, false, 10]);
  });

  test.each([
    ['a purchase', runStoreTask('buyPro')],
    ['a restore', runStoreTask('restore')],
    ['a share', shareForPerk()],
  ])('%s saves the waiting set, once', async (_, unlock) => {
    const { dispatch, read, save, savedCount } = start({ billing: { restore: answers('owned') } });
    save(10);
    await dispatch(unlock);
    await dispatch(unlock);
    expect(savedCount()).toBe(11);
    expect(read(selectSavedSets)[0].pieceIds).toEqual(SETS[10].pieceIds);
  });

  test('a player who left Hide Ads gets no surprise set later', async () => {
    const { dispatch, save, savedCount } = start();
    save(10);
    dispatch(offerLeft());
    await dispatch(shareForPerk());
    expect(savedCount()).toBe(10);
  });

  test('the set outwaits a pending purchase', async () => {
    const app = start({ billing: { buyPro: answers('pending') } });
    app.save(10);
    await app.dispatch(runStoreTask('buyPro'));
    app.dispatch(offerLeft());
    expect([app.hasPro(), app.read(selectPurchasePending)]).toEqual([false, true]);
    app.tellUpdate(await answers('owned')());
    expect([app.hasPro(), app.read(selectPurchasePending), app.savedCount()]).toEqual([true, false, 11]);
  });
});

describe('Pro', () => {
  test('is on disk before the transaction is finished', async () => {
    const storage = createMemoryStorage();
    let onDiskAtFinish;
    const finish = async () => void (onDiskAtFinish = storage.values.get(storageKey('entitlement')));
    const { dispatch } = start({ storage, billing: { buyPro: async () => ({ status: 'owned', finish }) } });
    await dispatch(runStoreTask('buyPro'));
    const relaunched = await launchTestStore({
      storage: createMemoryStorage({ [storageKey('entitlement')]: onDiskAtFinish }),
    });
    expect(selectEntitlement(relaunched.getState()).proOwned).toBe(true);
  });

  test('works on a full disk, and is finished by the first check after it is stored', async () => {
    const storage = Object.assign(createMemoryStorage(), { failWrites: true });
    const finish = jest.fn();
    const owned = async () => ({ status: 'owned', finish });
    const { dispatch, hasPro } = start({ storage, billing: { buyPro: owned, check: owned } });
    await dispatch(runStoreTask('buyPro'));
    expect([hasPro(), finish.mock.calls.length]).toEqual([true, 0]);
    storage.failWrites = false;
    await dispatch(checkPro());
    expect(finish).toHaveBeenCalledTimes(1);
  });

  test('a double tap opens the store once', async () => {
    const buyPro = jest.fn(answers('owned'));
    const { dispatch } = start({ billing: { buyPro } });
    const taps = [dispatch(runStoreTask('buyPro')), dispatch(runStoreTask('buyPro'))];
    expect(await Promise.all(taps)).toEqual(['owned', null]);
    expect(buyPro).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['unavailable', true],
    ['cancelled', true],
    ['pending', true],
    ['notOwned', false],
  ])('after a check that says %s, owned is %s and every set is kept', async (status, owned) => {
    const { dispatch, hasPro, savedCount } = start({ sets: 12, billing: { check: answers(status) } });
    dispatch(proGranted());
    await dispatch(checkPro());
    expect([hasPro(), savedCount()]).toEqual([owned, 12]);
  });

  test('a slow check that began before the purchase does not undo it', async () => {
    let answerCheck;
    const { dispatch, hasPro } = start({
      billing: { check: () => new Promise((done) => (answerCheck = done)) },
    });
    const checking = dispatch(checkPro());
    await dispatch(runStoreTask('buyPro'));
    answerCheck({ status: 'notOwned' });
    await checking;
    expect(hasPro()).toBe(true);
  });
});

describe('the share perk', () => {
  test.each(['cancelled', 'keptOnDevice', 'unsupported', 'failed'])('%s grants nothing', async (outcome) => {
    const { dispatch, read, save, savedCount } = start({ sharePromo: async () => outcome });
    save(10);
    await dispatch(shareForPerk());
    expect([read(selectEntitlement).perkExpiresAt, savedCount()]).toEqual([null, 10]);
  });

  test('stacks, and at its end blocks new saves but keeps the old', async () => {
    let now = Date.UTC(2027, 4, 5, 12);
    const end = addDays(now, 14).getTime();
    const { dispatch, read, save, savedCount } = start({ clock: { ...deviceClock, now: () => now } });
    await dispatch(shareForPerk());
    await dispatch(shareForPerk());
    now = end - 1;
    expect([save(10), save(11)]).toEqual([true, true]);
    now = end;
    expect([save(12), savedCount(), read(selectAdsHidden)]).toEqual([false, 12, false]);
  });
});
