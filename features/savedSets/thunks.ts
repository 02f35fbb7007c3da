import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { nameFromSkills, setNameProblem, snapshotOf, tidySetName, type SavedSet } from '@/core/sets/savedSet';
import type { AppThunk } from '@/store';
import { noticeShown } from '../notices';
import { withRecord } from '../recordLists';
import { mayStore } from '../storage/thunks';
import { selectIsSetSaved, selectSavedSet, selectSavedSets, setDeleted, setSaved } from './slice';

const storeSet =
  (record: SavedSet, message: string): AppThunk<boolean> =>
  (dispatch, getState, { lightTap }) => {
    if (!dispatch(mayStore('savedSets', withRecord(selectSavedSets(getState()), record)))) return false;
    dispatch(setSaved(record));
    dispatch(noticeShown(message));
    lightTap();
    return true;
  };

/** True when the set is in My Sets afterwards. The caller checks the free limit. */
export const saveSet =
  (set: ArmorSet, query: SearchQuery): AppThunk<boolean> =>
  (dispatch, getState, { clock, newId }) => {
    if (selectIsSetSaved(getState(), set, query)) return true;
    const takenNames = selectSavedSets(getState()).map((saved) => saved.name);
    const name = nameFromSkills(wilds, query.skills, takenNames);
    const record = { id: newId(), name, createdAt: clock.now(), ...snapshotOf(set, query) };
    return dispatch(storeSet(record, `Saved to My Sets as “${name}”.`));
  };

export const renameSet =
  (id: string, typed: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const saved = selectSavedSet(getState(), id);
    if (!saved || setNameProblem(typed)) return false;
    return dispatch(storeSet({ ...saved, name: tidySetName(typed) }, 'Set renamed.'));
  };

/** The player is asked first and gets no undo, which could bring back a set past the free limit. */
export const deleteSet =
  (id: string): AppThunk =>
  (dispatch) => {
    dispatch(setDeleted(id));
    dispatch(noticeShown('Set deleted.'));
  };
