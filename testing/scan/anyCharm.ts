import { positionsOf } from '@/core/charms/rolls';
import type { CharmTraits } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import * as fc from 'fast-check';

/** Any random charm that the game can roll. */
export const anyCharm: fc.Arbitrary<CharmTraits> = fc
  .constantFrom(...wilds.charmRolls)
  .chain((roll) =>
    fc
      .tuple(
        fc.constantFrom(...roll.slotPatterns),
        ...positionsOf(wilds, roll).map((skills) => fc.constantFrom(...skills)),
      )
      .map(([pattern, ...skills]) => ({ rarity: roll.rarity, skills, ...pattern })),
  )
  .filter(({ skills }) => new Set(skills.map(({ skillId }) => skillId)).size === skills.length);
