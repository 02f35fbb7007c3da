import { nanoid } from '@reduxjs/toolkit';
import { levelIn, skillName } from '@/core/game/skills';
import type { SkillLevel } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { sacrifices } from '@/core/sets/queryHints';
import { pieceName } from '@/core/sets/setLayout';
import { findSets } from '@/core/solver/findSets';
import { lookUpCharms } from '@/core/solver/lookUpCharms';
import type { Pacing, Suggestion } from '@/core/solver/types';
import type { AppThunk } from '@/store';
import { selectCharms } from '../charms/slice';
import { noticeShown } from '../notices';
import { selectFindings, selectPinnedRanks, selectSearchedQuery } from './selectors';
import {
  MAX_PINNED,
  pieceAllowed,
  pieceExcluded,
  pinToggled,
  queryEdited,
  runAdvanced,
  runStarted,
  selectQuery,
  selectRun,
  skillLevelSet,
  type Findings,
  type Working,
} from './slice';

/** Work that ends sooner shows no progress, and longer work redraws it no more often than this. */
const PROGRESS_INTERVAL_MS = 250;

const failure = (error: unknown): Findings => ({
  stage: 'failed',
  message: error instanceof Error ? error.message : String(error),
});

/** Searches, and looks up charms if no set fits. It stops once a newer run starts or this one is cancelled. */
export const runSearch =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const id = nanoid();
    const query = selectSearchedQuery(getState());
    const charms = selectCharms(getState());
    const report = (findings: Findings) => void dispatch(runAdvanced({ id, findings }));
    const signal = {
      get aborted() {
        return selectRun(getState())?.id !== id;
      },
    };
    let lastDrawn = clock.uptime();
    const pacingOf = (stage: Working['stage']): Pacing => ({
      clock,
      signal,
      onProgress(progress) {
        if (clock.uptime() - lastDrawn < PROGRESS_INTERVAL_MS) return;
        lastDrawn = clock.uptime();
        report({ stage, progress });
      },
    });

    dispatch(runStarted({ id, query: selectQuery(getState()), charms }));
    try {
      const outcome = await findSets(wilds, query, charms, pacingOf('searching'));
      // A search cut short has not shown that no set fits, so it is no ground for hunting a charm.
      if (signal.aborted || outcome.sets.length > 0 || !outcome.complete) {
        return report({ stage: 'sets', ...outcome });
      }
      report({ stage: 'lookup', lookup: await lookUpCharms(wilds, query, pacingOf('lookingUp')) });
    } catch (error) {
      report(failure(error));
    }
  };

/** The sets that a suggested charm would make possible, counting only the skills that it must have. */
export const previewSuggestion =
  (
    { rarity, skills, slots, weaponSlots }: Suggestion,
    signal: Pacing['signal'],
  ): AppThunk<Promise<Findings>> =>
  (_, getState, { clock }) => {
    const charm = { id: 'suggested', rarity, skills, slots, weaponSlots };
    return findSets(wilds, selectSearchedQuery(getState()), [charm], { clock, signal }).then(
      (outcome) => ({ stage: 'sets', ...outcome }),
      failure,
    );
  };

export const togglePin =
  (rank: number): AppThunk =>
  (dispatch, getState, { lightTap }) => {
    const pinned = selectPinnedRanks(getState());
    if (pinned.length >= MAX_PINNED && !pinned.includes(rank)) {
      dispatch(noticeShown(`Up to ${MAX_PINNED} sets can be compared. Unpin one first.`));
      return;
    }
    lightTap();
    dispatch(pinToggled(rank));
  };

export const excludePiece =
  (pieceId: string): AppThunk =>
  (dispatch) => {
    dispatch(pieceExcluded(pieceId));
    dispatch(noticeShown(`${pieceName(wilds, pieceId)} excluded`, pieceAllowed(pieceId)));
  };

/** Level 0 removes the skill. */
const lowerSkill =
  ({ skillId, level }: SkillLevel): AppThunk =>
  (dispatch, getState) => {
    const before = levelIn(selectQuery(getState()).skills, skillId);
    if (before <= level) return;
    const change = level > 0 ? `lowered to ${level}` : 'removed';
    dispatch(skillLevelSet({ skillId, level }));
    dispatch(
      noticeShown(`${skillName(wilds, skillId)} ${change}`, skillLevelSet({ skillId, level: before })),
    );
  };

export const removeSkill = (skillId: string): AppThunk => lowerSkill({ skillId, level: 0 });

/** Lowers a skill that blocks the build to the level that the lookup found. */
export const lowerBlocker =
  (skillId: string): AppThunk =>
  (dispatch, getState) => {
    const findings = selectFindings(getState());
    const change =
      findings.stage === 'lookup' &&
      sacrifices(findings.lookup).find((offered) => offered.skillId === skillId);
    if (change) dispatch(lowerSkill(change));
  };

export const allowPiece =
  (pieceId: string): AppThunk =>
  (dispatch) => {
    dispatch(pieceAllowed(pieceId));
    dispatch(noticeShown(`${pieceName(wilds, pieceId)} allowed again`, pieceExcluded(pieceId)));
  };

export const clearSkills = (): AppThunk => (dispatch, getState) => {
  const { skills } = selectQuery(getState());
  if (skills.length === 0) return;
  dispatch(queryEdited({ skills: [] }));
  dispatch(noticeShown('Skills cleared', queryEdited({ skills })));
};

export const allowAllArmor = (): AppThunk => (dispatch, getState) => {
  const { maxRarity, excludedPieceIds } = selectQuery(getState());
  if (maxRarity === null && excludedPieceIds.length === 0) return;
  dispatch(queryEdited({ maxRarity: null, excludedPieceIds: [] }));
  dispatch(noticeShown('All armor allowed', queryEdited({ maxRarity, excludedPieceIds })));
};
