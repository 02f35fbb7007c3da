// The 1.6 million random charms, reduced to the few hundred that differ for a query.
import { picksFrom } from '../charms/wanted';
import type { Game } from '../game/indexGame';
import type { CharmRoll, SkillLevel, SlotPattern } from '../game/types';
import type { Goals } from './goals';
import type { Work } from './pacing';
import type { WeaponFitter } from './weaponFit';

/** What a charm does for the armor's side. */
export type ArmorEffect = { skills: SkillLevel[]; slots: number[] };

/** A roll and slot pattern: any of its weapon picks goes with any of its armor effects. */
export type Offer = {
  roll: CharmRoll;
  pattern: SlotPattern;
  weaponPicks: SkillLevel[][];
  effects: ArmorEffect[];
};

const PICKS_TO_A_YIELD = 256;

function remembered<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  if (!known.has(key)) known.set(key, make());
  return known.get(key)!;
}

export function* rollOffers(game: Game, goals: Goals): Work<Offer[]> {
  const groups = new Map(
    game.charmGroups.map(({ id, skills }) => [
      id,
      skills.filter(({ skillId }) => goals.bySkillId.has(skillId)),
    ]),
  );
  const kindOf = (groupId: string) => goals.bySkillId.get(groups.get(groupId)![0]?.skillId)?.category;
  const pickLists = new Map<string, SkillLevel[][]>();
  const picksOf = (groupIds: string[]) =>
    remembered(pickLists, `${groupIds}`, () => picksFrom(groupIds.map((id) => groups.get(id)!)));

  const effectLists = new Map<string, ArmorEffect[]>();
  const offers: Offer[] = [];
  for (const roll of game.charmRolls) {
    const weaponIds = roll.groupIds.filter((id) => kindOf(id) === 'weapon');
    const armorIds = roll.groupIds.filter((id) => kindOf(id) === 'armor');
    for (const pattern of roll.slotPatterns) {
      const { slots } = pattern;
      const effects = remembered(effectLists, `${armorIds}|${slots}`, () =>
        picksOf(armorIds).map((skills) => ({ skills, slots })),
      );
      offers.push({ roll, pattern, weaponPicks: picksOf(weaponIds), effects });
    }
    yield;
  }
  return offers;
}

/** The offers that let the weapon's goals be met, each with up to `enough` of the weapon picks that do. */
export function* usableOffers(offers: Offer[], fitWeapon: WeaponFitter, enough: number): Work<Offer[]> {
  const usable: Offer[] = [];
  const known = new Map<SkillLevel[][], Map<string, SkillLevel[][]>>();
  for (const { roll, pattern, weaponPicks, effects } of offers) {
    const bySlots = known.get(weaponPicks) ?? new Map<string, SkillLevel[][]>();
    known.set(weaponPicks, bySlots);
    let fitting = bySlots.get(`${pattern.weaponSlots}`);
    if (!fitting) {
      fitting = [];
      for (let at = 0; at < weaponPicks.length && fitting.length < enough; at++) {
        if (at % PICKS_TO_A_YIELD === 0) yield;
        if (!fitWeapon(weaponPicks[at], pattern.weaponSlots)) continue;
        fitting.push(weaponPicks[at]);
        // The first pick is the empty one, and any other would ask for more than it.
        if (at === 0) break;
      }
      bySlots.set(`${pattern.weaponSlots}`, fitting);
    }
    if (fitting.length > 0) usable.push({ roll, pattern, weaponPicks: fitting, effects });
  }
  return usable;
}
