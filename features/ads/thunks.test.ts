import { AD_GAP_MS } from '@/core/entitlement/rules';
import { createAdSupply, LOAD_LIMIT_MS, STALE_AFTER_MS } from '@/services/ads/adSupply';
import { deviceClock } from '@/services/clock';
import { createListeners } from '@/services/listeners';
import { createMemoryStorage, launchTestStore } from '@/testing/createTestStore';
import { proGranted, selectEntitlement } from '../entitlement/slice';
import { selectIsSearching } from '../search/slice';
import { listenToAds, offerInterstitial, preloadInterstitial, SETTLE_MS } from './thunks';

jest.mock('../search/slice', () => ({
  ...jest.requireActual('../search/slice'),
  selectIsSearching: jest.fn(),
}));

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const refuse = () => Promise.reject(new Error('Refused'));

async function launch(vendor = {}, storage = createMemoryStorage()) {
  const closings = createListeners();
  const provider = {
    requestConsent: jest.fn(async () => true),
    loadInterstitial: jest.fn(async () => undefined),
    show: jest.fn(async () => undefined),
    onClosed: closings.add,
    ...vendor,
  };
  const store = await launchTestStore({ storage, ads: createAdSupply(provider, deviceClock) });
  store.dispatch(listenToAds());
  store.dispatch(preloadInterstitial());

  /** Resolves to whether an ad showed. */
  async function takeBreak({ atRest = true, meanwhile = () => undefined } = {}) {
    const before = selectEntitlement(store.getState()).lastAdShownAt;
    store.dispatch(offerInterstitial(() => atRest));
    meanwhile();
    await wait(SETTLE_MS);
    return selectEntitlement(store.getState()).lastAdShownAt !== before;
  }
  return { store, provider, takeBreak, closeAd: closings.tell };
}

beforeEach(() => {
  jest.useFakeTimers();
  selectIsSearching.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

test('the first ad waits five minutes from launch, and the next five from its closing', async () => {
  const { store, takeBreak, closeAd } = await launch();
  await wait(AD_GAP_MS - 1000);
  expect(await takeBreak()).toBe(false);
  await wait(1000);
  expect(await takeBreak()).toBe(true);
  await wait(60_000);
  closeAd();
  expect(selectEntitlement(store.getState()).lastAdClosedAt).toBe(Date.now());
  await wait(AD_GAP_MS - 1000);
  expect(await takeBreak()).toBe(false);
  await wait(1000);
  expect(await takeBreak()).toBe(true);
});

test('an app killed during an ad remembers it', async () => {
  const storage = createMemoryStorage();
  const first = await launch({}, storage);
  await wait(AD_GAP_MS);
  await first.takeBreak();
  const second = await launch({}, storage);
  expect(selectEntitlement(second.store.getState()).lastAdShownAt).toBe(Date.now());
  expect(await second.takeBreak()).toBe(false);
});

test('a clock set forward brings no ad sooner, and one set back does not stop them', async () => {
  const { takeBreak, closeAd } = await launch();
  await wait(AD_GAP_MS);
  await takeBreak();
  closeAd();
  jest.setSystemTime(Date.now() + 2 * AD_GAP_MS);
  expect(await takeBreak()).toBe(false);
  jest.setSystemTime(Date.now() - 1000 * AD_GAP_MS);
  await takeBreak();
  await wait(AD_GAP_MS);
  expect(await takeBreak()).toBe(true);
});

test('the rules are checked again just before showing', async () => {
  const { store, provider, takeBreak } = await launch();
  await wait(AD_GAP_MS);
  await takeBreak({ atRest: false });
  await takeBreak({ meanwhile: () => selectIsSearching.mockReturnValue(true) });
  selectIsSearching.mockReturnValue(false);
  await takeBreak({ meanwhile: () => store.dispatch(proGranted()) });
  expect(provider.show).not.toHaveBeenCalled();
});

test('two breaks at once show one ad', async () => {
  const { provider, takeBreak } = await launch();
  await wait(AD_GAP_MS);
  await Promise.all([takeBreak(), takeBreak()]);
  expect(provider.show).toHaveBeenCalledTimes(1);
});

test.each([
  ['fails', refuse],
  ['never ends', () => new Promise(() => undefined)],
  ['ends too late', () => new Promise((resolve) => setTimeout(resolve, LOAD_LIMIT_MS + 1))],
])('a load that %s shows nothing, and a later one is tried', async (_, load) => {
  const loadInterstitial = jest.fn(load);
  const { takeBreak } = await launch({ loadInterstitial });
  await wait(AD_GAP_MS);
  expect(await takeBreak()).toBe(false);
  await wait(AD_GAP_MS);
  loadInterstitial.mockResolvedValue();
  expect(await takeBreak()).toBe(true);
});

test('a stale ad is not shown', async () => {
  const { provider, takeBreak } = await launch();
  await wait(STALE_AFTER_MS);
  provider.loadInterstitial.mockImplementation(refuse);
  expect(await takeBreak()).toBe(false);
});

test('a show that fails does not count as an ad', async () => {
  const { provider, takeBreak } = await launch();
  await wait(AD_GAP_MS);
  provider.show.mockImplementationOnce(refuse);
  expect([await takeBreak(), await takeBreak()]).toEqual([false, true]);
});

test('without consent no ad is requested, and the player is asked once', async () => {
  const { provider, takeBreak } = await launch({ requestConsent: jest.fn(async () => false) });
  await wait(AD_GAP_MS);
  await takeBreak();
  expect(provider.requestConsent).toHaveBeenCalledTimes(1);
  expect(provider.loadInterstitial).not.toHaveBeenCalled();
});

test('a consent step that failed is tried again', async () => {
  const { takeBreak } = await launch({
    requestConsent: jest.fn(async () => true).mockImplementationOnce(refuse),
  });
  await wait(AD_GAP_MS);
  expect(await takeBreak()).toBe(true);
});
