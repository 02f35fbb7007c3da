import { createSelector } from '@reduxjs/toolkit';
import { charmKey } from '@/core/charms/traits';
import { reviewCandidates } from '@/core/scan/candidates/review';
import { selectCharms } from '../charms/slice';
import { selectCandidates } from './slice';

const selectOwnedKeys = createSelector([selectCharms], (charms) => new Set(charms.map(charmKey)));

export const selectReview = createSelector([selectCandidates, selectOwnedKeys], reviewCandidates);
