// The sample is what release 1.0.0 wrote. Never change it: every later release must open it.
import fs from 'node:fs';
import { createMemoryStorage, launchTestStore } from '@/testing/createTestStore';
import { level } from '@/testing/sampleRecords';
import { COLLECTIONS } from './collections';
import { selectStanding } from './slice';

const NOON = Date.UTC(2026, 4, 12, 12);
const GOLDEN_CHARM = {
  rarity: 8,
  skills: [level('attack-boost', 3), level('earplugs', 2)],
  slots: [1],
  weaponSlots: [1],
};
const QUERY = {
  skills: [level('attack-boost', 4), level('burst', 3)],
  weaponMode: 'custom',
  customWeaponOptionIds: ['gogma', 'gogma-lords-soul'],
  weaponTypeId: 'long-sword',
  transcended: true,
  maxRarity: 7,
};

const EXPECTED = {
  charms: [
    {
      id: '0000000c-0000-4000-8000-000000000001',
      rarity: 5,
      slots: [2, 1],
      source: 'manual',
      createdAt: NOON,
    },
    { ...GOLDEN_CHARM, source: 'scan', editedAt: NOON + 60_000 },
    { forgedId: 'bleed-charm-ii', slots: [] },
    { skills: [level('removed-skill', 2)] },
  ],
  savedSets: [
    {
      name: 'Afi α "太刀"',
      charm: GOLDEN_CHARM,
      decorationIds: ['attack-jewel-1'],
      defense: 430,
      query: QUERY,
    },
    {
      pieceIds: ['crown', 'top', 'armguards', 'wrap', 'sandals'].map((piece) => `afi-${piece}-alpha`),
      charm: null,
      decorationIds: [],
      openSlots: [2, 2, 1, 1, 1],
      openWeaponSlots: [3, 1],
      query: { weaponMode: 'fixed', weaponSlots: [3, 1] },
    },
  ],
  wishlist: [
    {
      skills: [level('attack-boost', 1)],
      freePositions: 2,
      fromSetName: 'Attack Boost 4, Burst 3',
      obtainedAt: null,
    },
    { slots: [1, 1], obtainedAt: NOON + 60_000 },
  ],
  entitlement: { proOwned: true, perkExpiresAt: Date.UTC(2026, 4, 19, 12), lastAdShownAt: NOON },
  query: { ...QUERY, excludedPieceIds: ['gore-greaves-beta'] },
  language: 'ja',
};

test.each(Object.entries(EXPECTED))('the format 1 sample of %s opens', async (name, expected) => {
  const text = fs.readFileSync(`testing/storedFormat1/${name}.txt`, 'utf8');
  const store = await launchTestStore({
    storage: createMemoryStorage({ [`game-gear-search/${name}`]: text }),
  });
  expect(selectStanding(store.getState(), name)).toMatchObject({ status: 'open', unreadable: [] });
  expect({ value: COLLECTIONS[name].select(store.getState()) }).toMatchObject({ value: expected });
});
