import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { listenToAds, preloadInterstitial } from '@/features/ads/thunks';
import { checkPro, listenToStore } from '@/features/entitlement/pro';
import { selectAdsHidden, selectEntitlement } from '@/features/entitlement/slice';
import { readClock } from '@/features/entitlement/time';
import { useAppDispatch, useAppSelector } from './useStore';

/** A timer does not notice that the date was changed, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 60_000;

/** Keeps Pro, the perk and the next ad up to date for as long as the app runs. */
export function useEntitlementWatch(): void {
  const dispatch = useAppDispatch();
  const adsHidden = useAppSelector(selectAdsHidden);
  const perkExpiresAt = useAppSelector((state) => selectEntitlement(state).perkExpiresAt);

  // Before the first paint, so that an expired perk never shows.
  useLayoutEffect(() => {
    if (perkExpiresAt === null) return;
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const leftMs = perkExpiresAt - dispatch(readClock());
      timer = setTimeout(tick, leftMs > 0 ? Math.min(leftMs, LONGEST_WAIT_MS) : LONGEST_WAIT_MS);
    };
    tick();
    return () => clearTimeout(timer);
  }, [dispatch, perkExpiresAt]);

  useEffect(() => {
    const catchUp = () => {
      dispatch(readClock());
      void dispatch(checkPro());
      void dispatch(preloadInterstitial());
    };
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stops = [dispatch(listenToStore()), dispatch(listenToAds()), () => foreground.remove()];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [dispatch]);

  useEffect(() => {
    if (!adsHidden) void dispatch(preloadInterstitial());
  }, [dispatch, adsHidden]);
}
