import type { UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RegisteredCharm } from '@/core/charms/records';
import type { Wish } from '@/core/charms/wishes';
import { entitlementSchema, type Entitlement } from '@/core/entitlement/record';
import type { GameLanguage } from '@/core/scan/types';
import { searchQuerySchema, type SearchQuery } from '@/core/sets/query';
import type { SavedSet } from '@/core/sets/savedSet';
import { charmsLayout, savedSetsLayout, wishlistLayout } from '@/services/storage/recordLayouts';
import { singleLayout, type Layout } from '@/services/storage/storedValue';
import type { RootState } from '@/store';
import { charmsRestored, selectCharms } from '../charms/slice';
import { entitlementRestored, selectEntitlement } from '../entitlement/slice';
import { savedSetsRestored, selectSavedSets } from '../savedSets/slice';
import { languageChosen, selectGameLanguage } from '../scan/slice';
import { queryRestored, selectQuery } from '../search/slice';
import { selectWishlist, wishlistRestored } from '../wishlist/slice';
import type { CollectionName } from './slice';

// Android cannot read back a value of over about 2 MB. The sum also stays under its 6 MB and a browser's 5 MB.
const LARGE_VALUE_BYTES = 1_900_000;
const SMALL_VALUE_BYTES = 400_000;

export type Values = {
  charms: RegisteredCharm[];
  savedSets: SavedSet[];
  wishlist: Wish[];
  entitlement: Entitlement;
  query: SearchQuery;
  language: GameLanguage;
};

type Collection<Value> = {
  /** What the player calls it, after "your". */
  label: string;
  layout: Layout<Value>;
  maxBytes: number;
  select(state: RootState): Value;
  restored(value: Value): UnknownAction;
  /** For a value that is read only after the player went on without it. Lists refuse changes until then. */
  reconcile?(stored: Value, present: Value): Value;
};

export const COLLECTIONS: { [Name in CollectionName]: Collection<Values[Name]> } = {
  charms: {
    label: 'charms',
    layout: charmsLayout,
    maxBytes: LARGE_VALUE_BYTES,
    select: selectCharms,
    restored: charmsRestored,
  },
  savedSets: {
    label: 'saved sets',
    layout: savedSetsLayout,
    maxBytes: LARGE_VALUE_BYTES,
    select: selectSavedSets,
    restored: savedSetsRestored,
  },
  wishlist: {
    label: 'wishlist',
    layout: wishlistLayout,
    maxBytes: SMALL_VALUE_BYTES,
    select: selectWishlist,
    restored: wishlistRestored,
  },
  entitlement: {
    label: 'Pro and Hide Ads status',
    layout: singleLayout(entitlementSchema),
    maxBytes: SMALL_VALUE_BYTES,
    select: selectEntitlement,
    restored: entitlementRestored,
    reconcile: (stored, present) => ({
      ...stored,
      ...Object.fromEntries(Object.entries(present).filter(([, earned]) => earned)),
      perkExpiresAt: Math.max(stored.perkExpiresAt ?? 0, present.perkExpiresAt ?? 0) || null,
    }),
  },
  query: {
    label: 'last search',
    layout: singleLayout(searchQuerySchema),
    maxBytes: SMALL_VALUE_BYTES,
    select: selectQuery,
    restored: queryRestored,
    reconcile: (stored, present) => (present.skills.length > 0 ? present : stored),
  },
  language: {
    label: 'scan language',
    layout: singleLayout(z.enum(['en', 'ja'])),
    maxBytes: SMALL_VALUE_BYTES,
    select: selectGameLanguage,
    restored: languageChosen,
  },
};

export const storageKey = (name: CollectionName): string => `game-gear-search/${name}`;
