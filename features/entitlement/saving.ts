import { maySave } from '@/core/entitlement/rules';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import type { AppThunk } from '@/store';
import { selectIsSetSaved, selectSavedSets } from '../savedSets/slice';
import { saveSet } from '../savedSets/thunks';
import { selectEntitlement, selectWaitingSet, waitingSetChanged } from './slice';
import { readClock } from './time';

/** Returns false at the free limit, and keeps the set for when the player unlocks. */
export const saveWithinLimit =
  (set: ArmorSet, query: SearchQuery): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (selectIsSetSaved(getState(), set, query)) return true;
    const now = dispatch(readClock());
    const allowed = maySave(selectEntitlement(getState()), now, selectSavedSets(getState()).length);
    dispatch(waitingSetChanged(allowed ? null : { set, query }));
    if (allowed) dispatch(saveSet(set, query));
    return allowed;
  };

export const saveWaitingSet = (): AppThunk => (dispatch, getState) => {
  const waiting = selectWaitingSet(getState());
  if (waiting) dispatch(saveWithinLimit(waiting.set, waiting.query));
};
