import type { Game } from './indexGame';
import type { Skill, SkillLevel } from './types';

/** What stands in for the name of an id that a game update removed. */
export const UNKNOWN_ITEM = 'unknown item';

export const skillName = (game: Game, skillId: string): string =>
  game.skillById.get(skillId)?.name ?? UNKNOWN_ITEM;

export const skillLabel = (game: Game, { skillId, level }: SkillLevel): string =>
  `${skillName(game, skillId)} ${level}`;

/** The points that a level takes: the level itself, or the piece count for a bonus. */
export const pointsForLevel = (skill: Skill, level: number): number =>
  skill.piecesPerLevel?.[level - 1] ?? level;

export function levelAtPoints({ piecesPerLevel, maxLevel }: Skill, points: number): number {
  if (!piecesPerLevel) return points < maxLevel ? points : maxLevel;
  let level = 0;
  while (level < maxLevel && piecesPerLevel[level] <= points) level++;
  return level;
}

export const sameSkillLevel = (a: SkillLevel, b: SkillLevel): boolean =>
  a.skillId === b.skillId && a.level === b.level;

export const levelIn = (skills: readonly SkillLevel[], skillId: string): number =>
  skills.find((skill) => skill.skillId === skillId)?.level ?? 0;
