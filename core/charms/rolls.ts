// What the game can roll. The editor, the scanner and reverse lookup all ask here.
import type { Game } from '../game/indexGame';
import { sameSkillLevel } from '../game/skills';
import { patternKey } from '../game/slots';
import type { CharmRoll, CharmTraits, SkillLevel, SlotPattern } from '../game/types';
import { uniqueBy } from '../lists';

/** The skill levels that each position of a roll can take. */
export const positionsOf = (game: Game, roll: CharmRoll): SkillLevel[][] =>
  roll.groupIds.map((id) => game.charmGroupById.get(id)?.skills ?? []);

function rollsStartingWith(game: Game, rarity: number, skills: readonly SkillLevel[]): CharmRoll[] {
  if (new Set(skills.map((skill) => skill.skillId)).size < skills.length) return [];
  return game.charmRolls.filter((roll) => {
    if (roll.rarity !== rarity) return false;
    const positions = positionsOf(game, roll);
    return skills.every((skill, at) => positions[at]?.some((entry) => sameSkillLevel(entry, skill)));
  });
}

/** Every skill level that can follow the given ones on a charm of this rarity. */
export function nextSkills(game: Game, rarity: number, earlier: readonly SkillLevel[]): SkillLevel[] {
  const entries = rollsStartingWith(game, rarity, earlier)
    .flatMap((roll) => positionsOf(game, roll)[earlier.length] ?? [])
    .filter((entry) => earlier.every((skill) => skill.skillId !== entry.skillId));
  return uniqueBy(entries, ({ skillId, level }) => `${skillId}:${level}`);
}

/** The slot patterns of a charm with exactly these skills, in this order. Empty if no such charm rolls. */
export function slotPatternsFor(game: Game, rarity: number, skills: readonly SkillLevel[]): SlotPattern[] {
  const patterns = rollsStartingWith(game, rarity, skills)
    .filter((roll) => roll.groupIds.length === skills.length)
    .flatMap((roll) => roll.slotPatterns);
  return uniqueBy(patterns, patternKey);
}

export const canRoll = (game: Game, charm: CharmTraits): boolean =>
  slotPatternsFor(game, charm.rarity, charm.skills).some(
    (pattern) => patternKey(pattern) === patternKey(charm),
  );
