import type { Game } from '../game/indexGame';
import { remembering } from '../remembering';
import type { Goals } from './goals';
import type { Work } from './pacing';
import { rollOffers, type ArmorEffect, type Offer } from './rollOffers';
import type { Shelf } from './shelves';
import { weaponFitter } from './weaponFit';
import { shelveEffects } from './workingEffects';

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

  return {
    /** The charms that let the weapon's goals be met as they now stand, with up to so many picks to an offer. */
    *suitingWeapon(enoughPicks: number): Work<{ offers: Offer[]; shelves: Shelf<ArmorEffect>[] }> {
      const offers = yield* usableOffers(enoughPicks);
      const effectLists = new Set(offers.map((offer) => offer.effects));
      if (fitWeapon([], [])) effectLists.add(distinctForged);
      const shelves: Shelf<ArmorEffect>[] = [];
      for (const effects of effectLists) {
        shelves.push(...shelvesOf(effects));
        yield;
      }
      return { offers, shelves };
    },

    forgedIdsAmong: (effects: Set<ArmorEffect>): string[] =>
      game.forgedCharms.filter((_, at) => effects.has(forgedEffects[at])).map(({ id }) => id),
  };
}
