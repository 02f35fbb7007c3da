import { createSelector } from '@reduxjs/toolkit';
import { wilds } from '@/core/game/wilds';
import { withoutRemovedIds } from '@/core/sets/queryEdits';
import { queryProblem } from '@/core/sets/queryProblem';
import type { RootState } from '@/store';
import { selectCharms } from '../charms/slice';
import { JUST_STARTED, selectQuery, selectRun } from './slice';

const NO_PINS: number[] = [];

export const selectSearchedQuery = createSelector([selectQuery], (query) => withoutRemovedIds(wilds, query));

export const selectQueryProblem = createSelector([selectSearchedQuery], (query) =>
  queryProblem(wilds, query),
);

function selectFreshRun(state: RootState) {
  const run = selectRun(state);
  return run?.query === selectQuery(state) && run.charms === selectCharms(state) ? run : null;
}

/** From the moment that the query or the charms change, this is the wait for the next run. */
export const selectFindings = (state: RootState) => selectFreshRun(state)?.findings ?? JUST_STARTED;

/** A rank is a set's place in the results, from 1. */
export const selectPinnedRanks = (state: RootState) => selectFreshRun(state)?.pinnedRanks ?? NO_PINS;

export const selectPinnedSets = createSelector([selectFindings, selectPinnedRanks], (findings, ranks) =>
  findings.stage === 'sets' ? ranks.map((rank) => ({ rank, set: findings.sets[rank - 1] })) : [],
);
