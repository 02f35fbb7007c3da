import type { Game } from '../game/indexGame';
import { levelIn, pointsForLevel } from '../game/skills';
import type { Decoration, SkillCategory, SkillLevel } from '../game/types';
import { sum } from '../lists';
import type { Weapon } from '../sets/gear';
import { ROOM_BY_LEVEL } from './room';

/** A requested skill that the weapon alone does not deliver. */
export type Goal = {
  skillId: string;
  category: SkillCategory;
  /** From 1, and different for each goal of a search. */
  number: number;
  points: number;
  /** The points still lacking with what is being tried on. Negative when there are too many. */
  missing: number;
  /** An armor skill's decoration, and its room. Goals without one are met by gear alone. */
  decoration: Decoration | undefined;
  pointRoom: number;
};

/** `room` is what the armor decorations would take if no gear gave any points. */
export type Goals = { all: Goal[]; bySkillId: Map<string, Goal>; room: number };

/** The points that a level takes, less those that the weapon gives. */
export const pointsWanted = (game: Game, { skillId, level }: SkillLevel, weapon: Weapon): number =>
  Math.max(0, pointsForLevel(game.skillById.get(skillId)!, level) - levelIn(weapon.skills, skillId));

export function goalsOf(game: Game, skills: readonly SkillLevel[], weapon: Weapon): Goals {
  const all = skills
    .map((wanted, at): Goal => {
      const { skillId } = wanted;
      const skill = game.skillById.get(skillId)!;
      const points = pointsWanted(game, wanted, weapon);
      const decoration = skill.category === 'armor' ? game.decorationsBySkillId.get(skillId)?.[0] : undefined;
      const pointRoom = ROOM_BY_LEVEL[decoration?.slotLevel ?? 0];
      return {
        skillId,
        category: skill.category,
        number: at + 1,
        points,
        missing: points,
        decoration,
        pointRoom,
      };
    })
    .filter((goal) => goal.points > 0);
  return {
    all,
    bySkillId: new Map(all.map((goal) => [goal.skillId, goal])),
    room: sum(all.map((goal) => goal.points * goal.pointRoom)),
  };
}

/** Asks for fewer points of a goal, or with a negative number for them again. */
export function sparePoints(goals: Goals, goal: Goal, points: number): void {
  goal.missing -= points;
  goals.room -= points * goal.pointRoom;
}
