// Adds up the skills of fifty sets, looking up each piece of gear and each skill only once.
import type { Game } from '../game/indexGame';
import { pointsForLevel } from '../game/skills';
import type { SkillLevel } from '../game/types';
import { remembering } from '../remembering';

/** A skill's points in the set that last had any, and the points that its first level takes. */
type Tally = { setNumber: number; total: number; needed: number };

/** What some gear adds to the tallies. */
export type Share = { tally: Tally; points: number; next: Share | null };

export function createTallies(game: Game) {
  const tallyOf = remembering((skillId): Tally => {
    const skill = game.skillById.get(skillId);
    return { setNumber: -1, total: 0, needed: skill ? pointsForLevel(skill, 1) : Infinity };
  });

  function sharesOf(skills: readonly SkillLevel[], others: Share | null = null): Share | null {
    let shares = others;
    for (const { skillId, level } of skills)
      shares = { tally: tallyOf(skillId), points: level, next: shares };
    return shares;
  }

  return { tallyOf, sharesOf };
}

/** Adds gear to a set, and gives the number of skills that this switches on. */
export function addShares(shares: Share | null, setNumber: number): number {
  let switchedOn = 0;
  for (let share = shares; share !== null; share = share.next) {
    const { tally } = share;
    const { needed } = tally;
    if (tally.setNumber !== setNumber) {
      tally.setNumber = setNumber;
      if ((tally.total = share.points) >= needed) switchedOn++;
    } else {
      if (tally.total < needed && tally.total + share.points >= needed) switchedOn++;
      tally.total += share.points;
    }
  }
  return switchedOn;
}
