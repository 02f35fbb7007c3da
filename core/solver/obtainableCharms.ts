import type { Game } from '../game/indexGame';
import { slotsCover } from '../game/slots';
import { remembering } from '../remembering';
import type { Goals } from './goals';
import type { Work } from './pacing';
import { rollOffers, type ArmorEffect, type EffectList, type Offer } from './rollOffers';
import type { Shelf } from './shelves';
import { weaponFitter } from './weaponFit';
import { shelveEffects } from './workingEffects';

const effectListsOf = (offers: Offer[]) => [...new Set(offers.map((offer) => offer.armor))];

const outdoes = (a: EffectList, b: EffectList) =>
  a.picks === b.picks && a !== b && slotsCover(a.slots, b.slots);

/** Every random and forged charm, as far as it matters for these goals. */
export function obtainableCharms(game: Game, goals: Goals, weaponSlots: number[]) {
  const fitWeapon = weaponFitter(game, goals, weaponSlots);
  const usableOffers = rollOffers(game, goals, weaponSlots, fitWeapon);
  const shelvesOf = remembering((effects: ArmorEffect[]) => shelveEffects(goals, effects));
  const noSkill: ArmorEffect = { skills: [], slots: [] };
  const forgedEffects = game.forgedCharms.map(({ skills }) =>
    skills.some(({ skillId }) => goals.bySkillId.has(skillId)) ? { skills, slots: [] } : noSkill,
  );
  const distinctForged = [...new Set(forgedEffects)];

  function* shelve(lists: EffectList[]): Work<Shelf<ArmorEffect>[]> {
    const shelves = fitWeapon([], []) ? [...shelvesOf(distinctForged)] : [];
    for (const { effects } of lists) {
      shelves.push(...shelvesOf(effects));
      yield;
    }
    return shelves;
  }

  return {
    /** All charms that let the weapon's goals be met as they now stand. */
    *all(): Work<{ offers: Offer[]; shelves: Shelf<ArmorEffect>[] }> {
      const offers = yield* usableOffers(Infinity);
      return { offers, shelves: yield* shelve(effectListsOf(offers)) };
    },

    /** Enough of them to tell whether any works: of those with the same skills, the ones with the best slots. */
    *strongest(): Work<Shelf<ArmorEffect>[]> {
      const lists = effectListsOf(yield* usableOffers(1));
      return yield* shelve(lists.filter((list) => !lists.some((other) => outdoes(other, list))));
    },

    forgedIdsAmong: (effects: Set<ArmorEffect>): string[] =>
      game.forgedCharms.filter((_, at) => effects.has(forgedEffects[at])).map(({ id }) => id),
  };
}
