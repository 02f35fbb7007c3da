import { useCallback } from 'react';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { saveWithinLimit } from '@/features/entitlement/saving';
import { noticeDismissed } from '@/features/notices';
import { useOpenHideAds } from './useOpenHideAds';
import { useAppDispatch } from './useStore';

/** Saves a set or, at the free limit, opens Hide Ads and saves it once the player unlocks. */
export function useSaveSet(): (set: ArmorSet, query: SearchQuery) => void {
  const dispatch = useAppDispatch();
  const openHideAds = useOpenHideAds();
  return useCallback(
    (set, query) => {
      if (dispatch(saveWithinLimit(set, query))) return;
      // The last set's "Saved" would seem to be about this one.
      dispatch(noticeDismissed());
      openHideAds();
    },
    [dispatch, openHideAds],
  );
}
