import type { Game } from '../game/indexGame';
import { MAX_SLOT_LEVEL, MAX_SLOTS } from '../game/slots';
import { uniqueBy } from '../lists';
import type { SearchQuery } from './query';

/** A full set holds about 35 skills, so no build is lost to this limit. */
export const MAX_REQUESTED_SKILLS = 50;

const isWholeUpTo = (value: number, most: number) => Number.isInteger(value) && value >= 1 && value <= most;

function skillsProblem(game: Game, { skills }: SearchQuery): string | null {
  if (skills.length === 0) return 'Pick at least one skill';
  if (skills.length > MAX_REQUESTED_SKILLS) return `Pick at most ${MAX_REQUESTED_SKILLS} skills.`;
  for (const [at, { skillId, level }] of skills.entries()) {
    const skill = game.skillById.get(skillId);
    if (!skill) return `The game has no skill "${skillId}".`;
    if (!isWholeUpTo(level, skill.maxLevel)) {
      return `${skill.name} has no level ${level}: its levels are 1 to ${skill.maxLevel}.`;
    }
    if (skills.findIndex((other) => other.skillId === skillId) < at)
      return `${skill.name} is asked for twice.`;
  }
  return null;
}

function fixedWeaponProblem({ weaponSlots }: SearchQuery): string | null {
  if (weaponSlots.length > MAX_SLOTS) return `A weapon has at most ${MAX_SLOTS} slots.`;
  if (weaponSlots.every((level) => isWholeUpTo(level, MAX_SLOT_LEVEL))) return null;
  return `A weapon slot's level is 1 to ${MAX_SLOT_LEVEL}.`;
}

function customWeaponProblem(game: Game, { customWeaponOptionIds: ids }: SearchQuery): string | null {
  const unknownId = ids.find((id) => !game.weaponOptionById.has(id));
  if (unknownId !== undefined) return `The game has no weapon option "${unknownId}".`;
  const options = ids.map((id) => game.weaponOptionById.get(id)!);
  if (!options.some((option) => option.category === 'base')) return 'A custom weapon needs a base.';
  if (uniqueBy(options, (option) => option.category).length < options.length) {
    return 'A custom weapon has one base, and at most one set bonus and one group bonus.';
  }
  const unsupported = options.find(({ requires }) => requires && !ids.includes(requires));
  return unsupported ? `This weapon base cannot have ${unsupported.name}.` : null;
}

function armorProblem(game: Game, { maxRarity, excludedPieceIds }: SearchQuery): string | null {
  if (maxRarity !== null && !isWholeUpTo(maxRarity, Infinity))
    return `There is no armor rarity ${maxRarity}.`;
  const unknownId = excludedPieceIds.find((id) => !game.armorById.has(id));
  return unknownId === undefined ? null : `The game has no armor piece "${unknownId}".`;
}

/** Why a query cannot be searched, or null. */
export const queryProblem = (game: Game, query: SearchQuery): string | null =>
  skillsProblem(game, query) ??
  (query.weaponMode === 'fixed' ? fixedWeaponProblem(query) : customWeaponProblem(game, query)) ??
  armorProblem(game, query);
