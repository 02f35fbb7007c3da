import { charmSatisfies } from '../charms/traits';
import { exampleRoll, satisfyingRolls } from '../charms/wanted';
import type { Game } from '../game/indexGame';
import type { CharmRoll, CharmTraits } from '../game/types';
import { sum } from '../lists';
import type { Work } from './pacing';
import type { ArmorEffect, Offer } from './rollOffers';
import type { Suggestion } from './types';

const MAX_SUGGESTIONS = 20;
const MOST_SKILLS = 3;

type Candidate = CharmTraits & { roll: CharmRoll; size: number };

/** The working charms of one rarity that need exactly this many skills, smallest first. */
function candidatesOf(
  offers: Offer[],
  working: Set<ArmorEffect>,
  rarity: number,
  skillCount: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const { roll, pattern, weaponPicks, effects } of offers) {
    if (roll.rarity !== rarity) continue;
    const { slots, weaponSlots } = pattern;
    for (const effect of effects) {
      if (effect.skills.length > skillCount || !working.has(effect)) continue;
      for (const pick of weaponPicks) {
        if (pick.length + effect.skills.length !== skillCount) continue;
        const skills = pick.concat(effect.skills);
        const size = sum(slots) + sum(weaponSlots) + sum(skills.map((skill) => skill.level));
        candidates.push({ rarity, skills, slots, weaponSlots, roll, size });
      }
    }
  }
  return candidates.sort((a, b) => a.size - b.size);
}

/** The top charms that ask for no more than they must: fewest skills, lowest rarity, then the likeliest. */
export function* rankSuggestions(game: Game, offers: Offer[], working: Set<ArmorEffect>): Work<Suggestion[]> {
  const ranked: Candidate[] = [];
  for (let skillCount = 0; skillCount <= MOST_SKILLS; skillCount++) {
    for (const { rarity } of game.charmRarities) {
      if (ranked.length >= MAX_SUGGESTIONS) break;
      const lesser = ranked.filter((charm) => charm.rarity === rarity);
      const tier: { charm: Candidate; rolls: number }[] = [];
      for (const charm of candidatesOf(offers, working, rarity, skillCount)) {
        if (lesser.some((other) => charmSatisfies(charm, other))) continue;
        lesser.push(charm);
        tier.push({ charm, rolls: satisfyingRolls(game, charm) });
        yield;
      }
      ranked.push(...tier.sort((a, b) => b.rolls - a.rolls).map(({ charm }) => charm));
      yield;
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
