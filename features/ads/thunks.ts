import { mayShowInterstitial } from '@/core/entitlement/rules';
import { delay } from '@/services/delay';
import type { AppThunk } from '@/store';
import { adClosed, adShown, selectAdsHidden, selectEntitlement } from '../entitlement/slice';
import { readClock } from '../entitlement/time';
import { selectIsSearching } from '../search/slice';

/** Lets the finished task's screen slide away first. */
export const SETTLE_MS = 400;

export const preloadInterstitial =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { ads }) => {
    if (!selectAdsHidden(getState())) await ads.preload();
  };

/** Shows an ad that is due and already loaded, unless the player has moved on to something new. */
export const offerInterstitial =
  (playerIsAtRest: () => boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { ads, clock }) => {
    const isDue = () => {
      const now = dispatch(readClock());
      return mayShowInterstitial(selectEntitlement(getState()), now, ads.quietMs());
    };
    if (!isDue()) return;
    void dispatch(preloadInterstitial());
    await delay(SETTLE_MS);
    if (!isDue() || selectIsSearching(getState()) || !playerIsAtRest()) return;
    if (await ads.show()) dispatch(adShown(clock.now()));
  };

/** Records each closing and loads the next ad. Returns a function that stops listening. */
export const listenToAds =
  (): AppThunk<() => void> =>
  (dispatch, _, { ads, clock }) =>
    ads.onClosed(() => {
      dispatch(adClosed(clock.now()));
      void dispatch(preloadInterstitial());
    });
