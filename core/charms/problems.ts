// Why a charm cannot exist, in words that a player can act on.
import type { Game } from '../game/indexGame';
import { sameSkillLevel, skillLabel } from '../game/skills';
import { describeSlots } from '../game/slots';
import type { SkillLevel } from '../game/types';
import { canRoll, nextSkills, slotPatternsFor } from './rolls';
import { charmKey, forgedSpec, type CharmSpec } from './traits';

function positionProblem(game: Game, rarity: number, earlier: SkillLevel[], pick: SkillLevel): string | null {
  const position = `skill ${earlier.length + 1}`;
  const name = game.skillById.get(pick.skillId)?.name;
  if (!name) return `The game has no such skill as ${position}. Pick it again.`;
  if (earlier.some((skill) => skill.skillId === pick.skillId)) return `${name} cannot be on a charm twice.`;

  const allowed = nextSkills(game, rarity, earlier);
  if (allowed.some((entry) => sameSkillLevel(entry, pick))) return null;
  const after = earlier.length
    ? ` after ${earlier.map((skill) => skillLabel(game, skill)).join(' and ')}`
    : '';
  if (allowed.length === 0) return `No further skill rolls${after}. Remove ${position}.`;

  const place = `as ${position} of a rarity ${rarity} charm${after}`;
  const levels = allowed.filter((entry) => entry.skillId === pick.skillId).map((entry) => entry.level);
  return levels.length
    ? `${name} rolls only at level ${levels.sort().join(' or ')} ${place}.`
    : `${name} does not roll ${place}.`;
}

/** Why no random charm of this rarity has these skills in this order, or null. */
export function skillsProblem(game: Game, rarity: number, skills: SkillLevel[]): string | null {
  const rarities = game.charmRarities.map((row) => row.rarity);
  if (!rarities.includes(rarity)) {
    return `Random charms have rarity ${Math.min(...rarities)} to ${Math.max(...rarities)}.`;
  }
  for (const [at, pick] of skills.entries()) {
    const problem = positionProblem(game, rarity, skills.slice(0, at), pick);
    if (problem) return problem;
  }
  return slotPatternsFor(game, rarity, skills).length ? null : `This charm needs skill ${skills.length + 1}.`;
}

/** Why the game has no such charm, random or forged, or null. */
export function charmProblem(game: Game, charm: CharmSpec): string | null {
  if (charm.forgedId) {
    const forged = game.forgedCharmById.get(charm.forgedId);
    return forged && charmKey(forgedSpec(forged)) === charmKey(charm)
      ? null
      : 'The game has no such forged charm.';
  }
  if (canRoll(game, charm)) return null;
  const patterns = slotPatternsFor(game, charm.rarity, charm.skills).map(describeSlots);
  return (
    skillsProblem(game, charm.rarity, charm.skills) ??
    `This charm's slots are one of: ${patterns.join('; ')}.`
  );
}

/** As `charmProblem`, for a charm of which some fields may be missing. Only what is there is judged. */
export function partialCharmProblem(game: Game, charm: Partial<CharmSpec>): string | null {
  const { rarity, skills, slots, weaponSlots = [] } = charm;
  if (rarity === undefined || !skills?.length) return null;
  return slots
    ? charmProblem(game, { ...charm, rarity, skills, slots, weaponSlots })
    : skillsProblem(game, rarity, skills);
}
