import { useEffect, useRef, useState } from 'react';
import { isStillTrue, type OfferOutcome } from '@/features/entitlement/messages';
import { shareForPerk } from '@/features/entitlement/perk';
import { runStoreTask } from '@/features/entitlement/pro';
import {
  offerLeft,
  selectAdsHidden,
  selectEntitlement,
  selectPurchasePending,
  type StoreTask,
} from '@/features/entitlement/slice';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** A cancelled share may never settle, so the button waits only long enough to ignore a double tap. */
const SHARE_LOCK_MS = 1000;

/** The actions of Hide Ads, and the outcome of the last one for as long as it is true. */
export function useHideAdsOffer() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { proOwned } = useAppSelector(selectEntitlement);
  const adsHidden = useAppSelector(selectAdsHidden);
  const pending = useAppSelector(selectPurchasePending);
  const [last, setLast] = useState<OfferOutcome | null>(null);
  const shareLockedUntil = useRef(0);

  useEffect(() => () => void dispatch(offerLeft()), [dispatch]);

  async function askStore(task: StoreTask) {
    setLast(null);
    const status = await dispatch(runStoreTask(task));
    if (status !== 'pending') setLast(status);
  }

  async function share() {
    if (clock.uptime() < shareLockedUntil.current) return;
    const lock = clock.uptime() + SHARE_LOCK_MS;
    shareLockedUntil.current = lock;
    setLast(null);
    setLast(await dispatch(shareForPerk()));
    // An abandoned share can settle after the next one has begun.
    if (shareLockedUntil.current === lock) shareLockedUntil.current = 0;
  }

  const standing: OfferOutcome | null = pending ? 'pending' : null;
  return {
    outcome: last && isStillTrue(last, proOwned, adsHidden) ? last : standing,
    buy: () => void askStore('buyPro'),
    restore: () => void askStore('restore'),
    share: () => void share(),
  };
}
