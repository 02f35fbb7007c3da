// The 1.6 million random charms, reduced to those that differ for a query.
import { picksFrom } from '../charms/wanted';
import type { Game } from '../game/indexGame';
import type { CharmRoll, SkillLevel, SlotPattern } from '../game/types';
import { sum } from '../lists';
import { remembering } from '../remembering';
import type { Goals } from './goals';
import { rememberingWork, type Work } from './pacing';
import { mightHold, type WeaponFitter } from './weaponFit';

/** What a charm does for the armor's side. */
export type ArmorEffect = { skills: SkillLevel[]; slots: number[] };

/** Picks of armor skills that all come with the same slots. */
export type EffectList = { picks: SkillLevel[][]; slots: number[]; effects: ArmorEffect[] };

/** A roll and slot pattern: any of its weapon picks goes with any of its armor effects. */
export type Offer = {
  roll: CharmRoll;
  pattern: SlotPattern;
  weaponPicks: SkillLevel[][];
  armor: EffectList;
};

const PICKS_TO_A_YIELD = 64;

/** Gives a function that lists the offers which let the weapon's goals be met as they then stand. */
export function rollOffers(game: Game, goals: Goals, weaponSlots: number[], fitWeapon: WeaponFitter) {
  const entriesOf = remembering((groupId) =>
    game.charmGroupById.get(groupId)!.skills.filter(({ skillId }) => goals.bySkillId.has(skillId)),
  );
  const kindOf = (groupId: string) => goals.bySkillId.get(entriesOf(groupId)[0]?.skillId)?.category;

  /** The positions of a roll that can give requested skills of one kind. Rolls with the same ones share a side. */
  const sideOf = remembering((groupIds) => {
    const positions = groupIds ? groupIds.split(',').map(entriesOf) : [];
    const mostPoints = sum(positions.map((entries) => Math.max(...entries.map(({ level }) => level))));
    let picks: SkillLevel[][] | undefined;
    const picksOf = () => (picks ??= picksFrom(positions));
    const effectsWith = remembering((slotKey): EffectList => {
      const slots = [...slotKey].map(Number);
      return { picks: picksOf(), slots, effects: picksOf().map((skills) => ({ skills, slots })) };
    });
    return { groupIds, mostSkills: positions.length, mostPoints, picksOf, effectsWith };
  });
  const rolls = game.charmRolls.map((roll) => ({
    roll,
    weaponSide: sideOf(roll.groupIds.filter((id) => kindOf(id) === 'weapon').join()),
    armorSide: sideOf(roll.groupIds.filter((id) => kindOf(id) === 'armor').join()),
  }));

  function* fittingPicks(
    side: ReturnType<typeof sideOf>,
    slots: number[],
    enough: number,
  ): Work<SkillLevel[][]> {
    if (fitWeapon([], slots)) return [[]];
    const unmet = goals.all.filter(({ category, missing }) => category === 'weapon' && missing > 0);
    const points = sum(unmet.map((goal) => goal.missing)) - side.mostPoints;
    if (!mightHold(weaponSlots.length + slots.length, points, unmet.length - side.mostSkills)) return [];
    const fitting: SkillLevel[][] = [];
    const picks = side.picksOf();
    for (let at = 0; at < picks.length && fitting.length < enough; at++) {
      if (at % PICKS_TO_A_YIELD === 0) yield;
      if (fitWeapon(picks[at], slots)) fitting.push(picks[at]);
    }
    return fitting;
  }

  return function* usableOffers(enoughPicks: number): Work<Offer[]> {
    const offers: Offer[] = [];
    const once = rememberingWork<SkillLevel[][]>();
    for (const { roll, weaponSide, armorSide } of rolls) {
      for (const pattern of roll.slotPatterns) {
        const key = `${weaponSide.groupIds}|${pattern.weaponSlots}`;
        const weaponPicks = yield* once(key, () =>
          fittingPicks(weaponSide, pattern.weaponSlots, enoughPicks),
        );
        if (weaponPicks.length > 0)
          offers.push({ roll, pattern, weaponPicks, armor: armorSide.effectsWith(pattern.slots.join('')) });
      }
      yield;
    }
    return offers;
  };
}
