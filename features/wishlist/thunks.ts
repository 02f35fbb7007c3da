import { specOf } from '@/core/charms/traits';
import { missedTicks, wishesMetBy } from '@/core/charms/wishes';
import type { CharmTraits } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { nameFromSkills } from '@/core/sets/savedSet';
import type { Suggestion } from '@/core/solver/types';
import type { AppThunk } from '@/store';
import { selectCharms } from '../charms/slice';
import { deleteWithUndo } from '../deleteWithUndo';
import { noticeShown } from '../notices';
import { selectQuery } from '../search/slice';
import { mayStore } from '../storage/thunks';
import { selectIsHunted, selectWishlist, wishAdded, wishDeleted, wishesObtained } from './slice';

/** True when the charm is being hunted afterwards. */
export const addToWishlist =
  (wanted: Suggestion): AppThunk<boolean> =>
  (dispatch, getState, { clock, newId, lightTap }) => {
    if (selectIsHunted(getState(), wanted)) return true;
    const { skills } = selectQuery(getState());
    const record = {
      id: newId(),
      ...specOf(wanted),
      freePositions: wanted.exampleSkills.length - wanted.skills.length,
      fromSetName: skills.length > 0 ? nameFromSkills(wilds, skills) : null,
      createdAt: clock.now(),
      obtainedAt: null,
    };
    if (!dispatch(mayStore('wishlist', [record, ...selectWishlist(getState())]))) return false;
    dispatch(wishAdded({ record }));
    dispatch(noticeShown('Added to your Wishlist.'));
    lightTap();
    return true;
  };

/** Gives the number of wishes that these charms fulfil. */
export const tickOffWishlist =
  (charms: CharmTraits[]): AppThunk<number> =>
  (dispatch, getState, { clock }) => {
    const obtainedAt = clock.now();
    const ticks = wishesMetBy(selectWishlist(getState()), charms).map(({ id }) => ({ id, obtainedAt }));
    if (ticks.length > 0) dispatch(wishesObtained(ticks));
    return ticks.length;
  };

/** A charm and its tick are two writes, and the app can be closed between them. */
export const catchUpWishlist = (): AppThunk => (dispatch, getState) => {
  const ticks = missedTicks(selectWishlist(getState()), selectCharms(getState()));
  if (ticks.length > 0) dispatch(wishesObtained(ticks));
};

export const deleteWish = deleteWithUndo({
  select: selectWishlist,
  deleted: wishDeleted,
  putBack: wishAdded,
  message: 'Removed from your Wishlist.',
});
