import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { saveWithinLimit } from '@/features/entitlement/saving';
import { useAppDispatch } from './useStore';

/** Saves a set or, at the free limit, opens Hide Ads and saves it once the player unlocks. */
export function useSaveSet(): (set: ArmorSet, query: SearchQuery) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (set, query) => {
      if (!dispatch(saveWithinLimit(set, query))) navigation.navigate('HideAds');
    },
    [dispatch, navigation],
  );
}
