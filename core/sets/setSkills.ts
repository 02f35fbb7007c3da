import type { Game } from '../game/indexGame';
import { levelAtPoints, levelIn } from '../game/skills';
import type { SkillLevel } from '../game/types';
import { sum } from '../lists';
import type { ArmorSet } from './armorSet';
import { weaponOf, type Weapon } from './gear';
import type { SearchQuery } from './query';

type ActiveSkill = SkillLevel & { requested: boolean };

function skillPoints(game: Game, weapon: Weapon, set: ArmorSet): Map<string, number> {
  const points = new Map<string, number>();
  function add(gear?: { skills: SkillLevel[] } | null) {
    if (!gear) return;
    for (const { skillId, level } of gear.skills) points.set(skillId, (points.get(skillId) ?? 0) + level);
  }
  for (const id of set.pieceIds) add(game.armorById.get(id));
  for (const id of set.decorationIds) add(game.decorationById.get(id));
  add(set.charm);
  add(weapon);
  return points;
}

function levelOf(game: Game, skillId: string, points = 0): number {
  const skill = game.skillById.get(skillId);
  return skill ? levelAtPoints(skill, points) : 0;
}

/** The requested skills in the query's order, then the others from the highest level down. */
export function activeSkills(game: Game, query: SearchQuery, set: ArmorSet): ActiveSkill[] {
  const points = skillPoints(game, weaponOf(game, query), set);
  const requested = query.skills.map(({ skillId, level }) => ({
    skillId,
    // A skill that a game update removed keeps the level that it was saved with.
    level: game.skillById.has(skillId) ? levelOf(game, skillId, points.get(skillId)) : level,
    requested: true,
  }));
  const others = [...points.keys()]
    .filter((skillId) => !query.skills.some((skill) => skill.skillId === skillId))
    .map((skillId) => ({ skillId, level: levelOf(game, skillId, points.get(skillId)), requested: false }))
    .filter((skill) => skill.level > 0)
    .sort((a, b) => b.level - a.level);
  return [...requested, ...others];
}

/** The most levels of a skill that one decoration gives in a slot. */
function yieldIn(game: Game, slot: number, skillId: string): number {
  const fitting = game.decorationsBySkillId.get(skillId)?.filter(({ slotLevel }) => slotLevel <= slot) ?? [];
  return Math.max(0, ...fitting.map((decoration) => levelIn(decoration.skills, skillId)));
}

/** The highest level that each unrequested skill could reach, if it alone took the open slots. */
export function extraSkills(game: Game, query: SearchQuery, set: ArmorSet): SkillLevel[] {
  const points = skillPoints(game, weaponOf(game, query), set);
  const requestedIds = new Set(query.skills.map((skill) => skill.skillId));
  return game.skills
    .filter((skill) => !skill.piecesPerLevel && !requestedIds.has(skill.id))
    .map((skill) => {
      const open = skill.category === 'weapon' ? set.openWeaponSlots : set.openSlots;
      const added = sum(open.map((slot) => yieldIn(game, slot, skill.id)));
      return { skillId: skill.id, level: levelAtPoints(skill, (points.get(skill.id) ?? 0) + added) };
    })
    .filter((skill) => skill.level > 0);
}
