// Queries with a known kind of answer when the player owns no charms. Unit and browser tests share them.
import { ARMOR_PARTS } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { EMPTY_QUERY } from '@/core/sets/query';
import { level } from './sampleRecords';

const queryFor = (levels, weaponSlots) => ({
  ...EMPTY_QUERY,
  weaponSlots,
  skills: Object.entries(levels).map(([skillId, value]) => level(skillId, value)),
});

export const EASY_QUERY = queryFor({ 'attack-boost': 3 }, [3, 1]);

/** It has 50 sets, and takes the solver many steps. */
export const ENDGAME_QUERY = queryFor(
  {
    counterstrike: 3,
    coalescence: 3,
    'latent-power': 5,
    constitution: 3,
    'evade-window': 5,
    'lords-soul': 1,
  },
  [3, 3, 3],
);

/** Only a charm can give a weapon skill to a weapon with no slots. */
export const NEEDS_ROLL_QUERY = queryFor({ 'attack-boost': 3 }, []);

/** Only Exploiter Charm III completes it. */
export const NEEDS_FORGED_QUERY = queryFor({ 'master-of-the-fist': 1, 'weakness-exploit': 5 }, []);

/** It takes six pieces of armor. */
export const BLOCKED_QUERY = queryFor({ 'gore-magalas-tyranny': 2, 'leviathans-fury': 1 }, [3, 3, 3]);

/** Each bonus takes four pieces, so dropping one is not enough. */
export const CONFLICT_QUERY = queryFor(
  { 'gore-magalas-tyranny': 2, 'leviathans-fury': 2, 'seregioss-tenacity': 2 },
  [3, 3, 3],
);

export const NO_ARMOR_QUERY = {
  ...EASY_QUERY,
  maxRarity: 1,
  excludedPieceIds: wilds.armor
    .filter(({ part, rarity }) => part === ARMOR_PARTS[0] && rarity === 1)
    .map(({ id }) => id),
};
