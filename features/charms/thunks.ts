import { charmProblem } from '@/core/charms/problems';
import type { CharmSource } from '@/core/charms/records';
import { specOf, type CharmSpec } from '@/core/charms/traits';
import { wilds } from '@/core/game/wilds';
import type { AppThunk } from '@/store';
import { deleteWithUndo } from '../deleteWithUndo';
import { noticeShown } from '../notices';
import { withRecord } from '../recordLists';
import { mayStore } from '../storage/thunks';
import { tickOffWishlist } from '../wishlist/thunks';
import { charmDeleted, charmSaved, charmsAdded, selectCharm, selectCharms } from './slice';

const areValid =
  (charms: CharmSpec[]): AppThunk<boolean> =>
  (dispatch) => {
    const problem = charms.map((charm) => charmProblem(wilds, charm)).find(Boolean);
    if (problem) dispatch(noticeShown(`Not saved: ${problem}`));
    return !problem;
  };

const followSave =
  (charms: CharmSpec[], message: string): AppThunk =>
  (dispatch, _, { lightTap }) => {
    const ticked = dispatch(tickOffWishlist(charms));
    const obtained = ticked === 1 ? 'a wishlist charm' : `${ticked} wishlist charms`;
    dispatch(noticeShown(ticked > 0 ? `${message} You obtained ${obtained}!` : message));
    lightTap();
  };

/** Saves all of the charms or none. */
export const registerCharms =
  (charms: CharmSpec[], source: CharmSource): AppThunk<boolean> =>
  (dispatch, getState, { clock, newId }) => {
    if (charms.length === 0 || !dispatch(areValid(charms))) return false;
    const createdAt = clock.now();
    const records = charms.map((charm) => ({ id: newId(), ...specOf(charm), source, createdAt }));
    if (!dispatch(mayStore('charms', [...records, ...selectCharms(getState())]))) return false;
    dispatch(charmsAdded(records));
    dispatch(
      followSave(charms, charms.length === 1 ? 'Charm registered.' : `${charms.length} charms registered.`),
    );
    return true;
  };

export const editCharm =
  (id: string, charm: CharmSpec): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const before = selectCharm(getState(), id);
    if (!before) return dispatch(registerCharms([charm], 'manual'));
    if (!dispatch(areValid([charm]))) return false;
    const { source, createdAt } = before;
    const record = { id, ...specOf(charm), source, createdAt, editedAt: clock.now() };
    if (!dispatch(mayStore('charms', withRecord(selectCharms(getState()), record)))) return false;
    dispatch(charmSaved({ record }));
    dispatch(followSave([charm], 'Charm saved.'));
    return true;
  };

export const deleteCharm = deleteWithUndo({
  select: selectCharms,
  deleted: charmDeleted,
  putBack: charmSaved,
  message: 'Charm deleted.',
});
