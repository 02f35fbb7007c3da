// The 1.6 million random charms, reduced to the few hundred that differ for a query.
import { positionsOf } from '../charms/rolls';
import { picksFrom } from '../charms/wanted';
import type { Game } from '../game/indexGame';
import type { CharmRoll, SkillLevel, SlotPattern } from '../game/types';
import { uniqueBy } from '../lists';
import type { Goals } from './goals';
import type { Work } from './pacing';
import type { weaponFitter } from './weaponFit';

/** What a charm does for the armor's side. Equal effects are one object, so each is judged once. */
export type ArmorEffect = { skills: SkillLevel[]; slots: number[] };

/** A roll and slot pattern: any of its weapon picks goes with any of its armor effects. */
export type Offer = {
  roll: CharmRoll;
  pattern: SlotPattern;
  weaponPicks: SkillLevel[][];
  effects: ArmorEffect[];
};

const pickKey = (pick: SkillLevel[]) => `${pick.map(({ skillId, level }) => skillId + level).sort()}`;

function remembered<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  if (!known.has(key)) known.set(key, make());
  return known.get(key)!;
}

export function* rollOffers(game: Game, goals: Goals): Work<Offer[]> {
  const asked = new Map<SkillLevel[], SkillLevel[]>();
  for (const { skills } of game.charmGroups)
    asked.set(
      skills,
      skills.filter((entry) => goals.bySkillId.has(entry.skillId)),
    );
  const isWeapon = (entry: SkillLevel) => goals.bySkillId.get(entry.skillId)!.category === 'weapon';

  const pickLists = new Map<string, { skills: SkillLevel[]; key: string }[]>();
  const effectLists = new Map<string, ArmorEffect[]>();
  const effects = new Map<string, ArmorEffect>();
  const offers: Offer[] = [];
  for (const roll of game.charmRolls) {
    const positions = positionsOf(game, roll).map((entries) => asked.get(entries)!);
    const [weapon, armor] = [true, false].map((weaponSide) => {
      const onSide = (_: unknown, at: number) =>
        positions[at].length > 0 && isWeapon(positions[at][0]) === weaponSide;
      const key = `${roll.groupIds.filter(onSide)}`;
      const picks = remembered(pickLists, key, () =>
        uniqueBy(
          picksFrom(positions.filter(onSide)).map((skills) => ({ skills, key: pickKey(skills) })),
          (pick) => pick.key,
        ),
      );
      return { key, picks };
    });
    const weaponPicks = weapon.picks.map((pick) => pick.skills);
    for (const pattern of roll.slotPatterns) {
      const { slots } = pattern;
      const suffix = `|${slots}`;
      offers.push({
        roll,
        pattern,
        weaponPicks,
        effects: remembered(effectLists, armor.key + suffix, () =>
          armor.picks.map(({ skills, key }) => remembered(effects, key + suffix, () => ({ skills, slots }))),
        ),
      });
    }
    yield;
  }
  return offers;
}

/** The offers that let the weapon's goals be met, each with only the weapon picks that do. */
export function* usableOffers(offers: Offer[], fitWeapon: ReturnType<typeof weaponFitter>): Work<Offer[]> {
  const known = new Map<string, SkillLevel[][]>();
  const usable: Offer[] = [];
  for (const offer of offers) {
    const { weaponSlots } = offer.pattern;
    const weaponPicks = remembered(known, `${offer.roll.groupIds}|${weaponSlots}`, () =>
      fitWeapon([], weaponSlots) ? [[]] : offer.weaponPicks.filter((pick) => fitWeapon(pick, weaponSlots)),
    );
    if (weaponPicks.length > 0) usable.push({ ...offer, weaponPicks });
    if (offer.weaponPicks.length > 16) yield;
  }
  return usable;
}
