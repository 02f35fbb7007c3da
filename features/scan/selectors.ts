import { createSelector } from '@reduxjs/toolkit';
import { charmKey } from '@/core/charms/traits';
import { reviewCandidates } from '@/core/scan/candidates/review';
import type { RootState } from '@/store';
import { selectCharms } from '../charms/slice';
import { selectCandidates } from './slice';

const selectOwnedKeys = createSelector([selectCharms], (charms) => new Set(charms.map(charmKey)));

const NO_KEYS = new Set<string>();

// Keying thousands of charms waits for the first row, so that the screen opens at once.
export const selectReview = createSelector(
  [
    selectCandidates,
    (state: RootState) => (selectCandidates(state).length > 0 ? selectOwnedKeys(state) : NO_KEYS),
  ],
  reviewCandidates,
);
