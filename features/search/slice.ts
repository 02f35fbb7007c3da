import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SkillLevel } from '@/core/game/types';
import type { OwnedCharm } from '@/core/sets/armorSet';
import { EMPTY_QUERY, type SearchQuery } from '@/core/sets/query';
import { withSkillLevel } from '@/core/sets/queryEdits';
import type { LookupOutcome, SearchOutcome } from '@/core/solver/types';

export const MAX_PINNED = 3;

/** `progress` is null until the work has taken long enough to show it. */
export type Working = { stage: 'searching' | 'lookingUp'; progress: number | null };

export type Findings =
  | Working
  | ({ stage: 'sets' } & SearchOutcome)
  | { stage: 'lookup'; lookup: LookupOutcome }
  | { stage: 'failed'; message: string };

/** A run remembers what it was asked, so that its findings are never shown for anything else. */
type Question = { id: string; query: SearchQuery; charms: OwnedCharm[] };
type Run = Question & { findings: Findings; pinnedRanks: number[] };

export const JUST_STARTED: Working = { stage: 'searching', progress: null };

export const isWorking = (findings: Findings): findings is Working => 'progress' in findings;

export const searchSlice = createSlice({
  name: 'search',
  initialState: { query: EMPTY_QUERY, run: null as Run | null },
  reducers: {
    queryRestored(state, { payload }: PayloadAction<SearchQuery>) {
      state.query = payload;
    },
    queryEdited(state, { payload }: PayloadAction<Partial<SearchQuery>>) {
      Object.assign(state.query, payload);
    },
    skillLevelSet({ query }, { payload }: PayloadAction<SkillLevel>) {
      query.skills = withSkillLevel(query.skills, payload);
    },
    pieceExcluded({ query }, { payload: pieceId }: PayloadAction<string>) {
      if (!query.excludedPieceIds.includes(pieceId)) query.excludedPieceIds.unshift(pieceId);
    },
    pieceAllowed({ query }, { payload: pieceId }: PayloadAction<string>) {
      query.excludedPieceIds = query.excludedPieceIds.filter((id) => id !== pieceId);
    },
    runStarted(state, { payload }: PayloadAction<Question>) {
      state.run = { ...payload, findings: JUST_STARTED, pinnedRanks: [] };
    },
    runAdvanced({ run }, { payload }: PayloadAction<{ id: string; findings: Findings }>) {
      if (run?.id === payload.id) run.findings = payload.findings;
    },
    runCancelled(state) {
      state.run = null;
    },
    pinToggled({ run }, { payload: rank }: PayloadAction<number>) {
      if (!run) return;
      const others = run.pinnedRanks.filter((pinned) => pinned !== rank);
      run.pinnedRanks = run.pinnedRanks.includes(rank) ? others : [...others, rank].sort((a, b) => a - b);
    },
  },
  selectors: {
    selectQuery: (state) => state.query,
    selectRun: (state) => state.run,
    selectIsSearching: ({ run }) => run !== null && isWorking(run.findings),
  },
});

export const {
  queryRestored,
  queryEdited,
  skillLevelSet,
  pieceExcluded,
  pieceAllowed,
  runStarted,
  runAdvanced,
  runCancelled,
  pinToggled,
} = searchSlice.actions;
export const { selectQuery, selectRun, selectIsSearching } = searchSlice.selectors;
