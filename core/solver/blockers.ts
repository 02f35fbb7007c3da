import type { SkillLevel } from '../game/types';
import { sortedByTier } from '../lists';
import type { Work } from './pacing';
import type { Trial } from './trial';

/** Each skill that is enough to lower alone, with its highest level that works. Smallest sacrifice first. */
export function* findBlockers(skills: SkillLevel[], trial: Trial): Work<SkillLevel[]> {
  const found: { blocker: SkillLevel; lost: number; at: number }[] = [];
  for (const [at, { skillId, level: asked }] of skills.entries()) {
    const works = (level: number) => trial.isPossibleWith({ skillId, level });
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
export function* findConflict(skills: SkillLevel[], wholeTrial: Trial): Work<string[]> {
  const needed: SkillLevel[] = [];
  // Dropping the lowest levels first leaves few, demanding skills.
  let doubtful = sortedByTier(skills, (skill) => skill.level);
  let trial = wholeTrial;
  // Each drop takes a new trial, so skills go in runs that double while the build stays impossible.
  let run = Math.ceil(skills.length / 2);
  while (doubtful.length > 0) {
    if (yield* trial.isPossibleWith({ skillId: doubtful[0].skillId, level: 0 })) {
      needed.push(doubtful.shift()!);
      continue;
    }
    run = Math.min(run, Math.ceil(doubtful.length / 2));
    let narrowed = yield* trial.narrowedTo([...needed, ...doubtful.slice(run)]);
    while (run > 1 && (yield* narrowed.isPossible())) {
      run >>= 1;
      narrowed = yield* trial.narrowedTo([...needed, ...doubtful.slice(run)]);
    }
    [trial, doubtful, run] = [narrowed, doubtful.slice(run), run * 2];
  }
  return skills.filter((skill) => needed.includes(skill)).map((skill) => skill.skillId);
}
