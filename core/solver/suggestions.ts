import { charmSatisfies } from '../charms/traits';
import { exampleRoll, rollCounter } from '../charms/wanted';
import type { Game } from '../game/indexGame';
import type { CharmRoll, CharmTraits } from '../game/types';
import { sortedByTier, sum } from '../lists';
import { remembering } from '../remembering';
import type { Work } from './pacing';
import type { ArmorEffect, Offer } from './rollOffers';
import type { Suggestion } from './types';

const MAX_SUGGESTIONS = 20;
const MOST_SKILLS = 3;

type Candidate = CharmTraits & { roll: CharmRoll; size: number };

/** The working charms of one rarity that need exactly this many skills, smallest first. */
function* candidatesOf(
  offers: Offer[],
  working: Set<ArmorEffect>,
  rarity: number,
  skillCount: number,
): Work<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const { roll, pattern, weaponPicks, armor } of offers) {
    if (roll.rarity !== rarity) continue;
    const { slots, weaponSlots } = pattern;
    for (const effect of armor.effects) {
      if (effect.skills.length > skillCount || !working.has(effect)) continue;
      for (const pick of weaponPicks) {
        if (pick.length + effect.skills.length !== skillCount) continue;
        const skills = pick.concat(effect.skills);
        const size = sum(slots) + sum(weaponSlots) + sum(skills.map((skill) => skill.level));
        candidates.push({ rarity, skills, slots, weaponSlots, roll, size });
      }
    }
    yield;
  }
  return sortedByTier(candidates, (candidate) => candidate.size);
}

/** Gives a function that takes a charm unless it asks for as much as one taken before. */
function sieveOfLeast(): (charm: Candidate) => boolean {
  // A charm can only ask for as much as those that need no skill, or whose first skill it has.
  const takenWith = remembering((): Candidate[] => []);
  return (charm) => {
    const keys = [...charm.skills.map((skill) => skill.skillId), ''];
    if (keys.some((key) => takenWith(key).some((other) => charmSatisfies(charm, other)))) return false;
    takenWith(keys[0]).push(charm);
    return true;
  };
}

/** The top charms that ask for no more than they must: fewest skills, lowest rarity, then the likeliest. */
export function* rankSuggestions(game: Game, offers: Offer[], working: Set<ArmorEffect>): Work<Suggestion[]> {
  const ranked: Candidate[] = [];
  const isLeast = sieveOfLeast();
  const satisfyingRolls = rollCounter(game);
  for (let skillCount = 0; skillCount <= MOST_SKILLS; skillCount++) {
    for (const { rarity } of game.charmRarities) {
      if (ranked.length >= MAX_SUGGESTIONS) break;
      const tier: (Candidate & { rolls: number })[] = [];
      for (const charm of yield* candidatesOf(offers, working, rarity, skillCount)) {
        if (isLeast(charm)) tier.push({ ...charm, rolls: satisfyingRolls(charm) });
        yield;
      }
      ranked.push(...sortedByTier(tier, (charm) => -charm.rolls));
    }
  }
  return ranked.slice(0, MAX_SUGGESTIONS).map(({ rarity, skills, slots, weaponSlots, roll }) => ({
    rarity,
    skills,
    slots,
    weaponSlots,
    exampleSkills: exampleRoll(game, roll, skills),
  }));
}
