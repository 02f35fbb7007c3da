import type { SkillLevel } from '../game/types';
import type { Work } from './pacing';

/** Whether some obtainable charm completes a build with these skills. */
export type PossibilityTest = (skills: SkillLevel[]) => Work<boolean>;

function withLevel(skills: SkillLevel[], skillId: string, level: number): SkillLevel[] {
  return skills
    .map((skill) => (skill.skillId === skillId ? { skillId, level } : skill))
    .filter((skill) => skill.level > 0);
}

/** Each skill that is enough to lower alone, with its highest level that works. Smallest sacrifice first. */
export function* findBlockers(skills: SkillLevel[], isPossible: PossibilityTest): Work<SkillLevel[]> {
  const found: { blocker: SkillLevel; lost: number; at: number }[] = [];
  for (const [at, { skillId, level: asked }] of skills.entries()) {
    const works = (level: number) => isPossible(withLevel(skills, skillId, level));
    // Most often one level less is enough, or else not even dropping the skill is.
    let level = asked - 1;
    if (!(yield* works(level))) {
      level = -1;
      while (level + 2 < asked && (yield* works(level + 1))) level++;
    }
    if (level >= 0) found.push({ blocker: { skillId, level }, lost: asked - level, at });
  }
  return found
    .sort((a, b) => a.lost - b.lost || b.blocker.level - a.blocker.level || a.at - b.at)
    .map(({ blocker }) => blocker);
}

/** Skills that cannot be had together, though any fewer of them can. */
export function* findConflict(skills: SkillLevel[], isPossible: PossibilityTest): Work<string[]> {
  let conflict = skills;
  // Dropping the lowest levels first leaves few, demanding skills.
  for (const { skillId } of [...skills].sort((a, b) => a.level - b.level)) {
    const fewer = withLevel(conflict, skillId, 0);
    if (!(yield* isPossible(fewer))) conflict = fewer;
  }
  return conflict.map((skill) => skill.skillId);
}
