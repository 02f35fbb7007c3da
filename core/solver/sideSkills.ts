// Skills that a set has without being asked for them. Their number breaks ties.
import type { Game } from '../game/indexGame';
import { pointsForLevel } from '../game/skills';
import type { SkillLevel } from '../game/types';
import { remembering } from '../remembering';
import type { Weapon } from '../sets/gear';
import type { Goals } from './goals';
import type { Entry } from './leaderboard';

/** A skill's points in the set that was last counted with it, and the points that its first level takes. */
type Tally = { setNumber: number; total: number; needed: number };
type Share = { tally: Tally; points: number; next: Share | null };

/** Adds some gear's points to a set, and gives the number of skills that they switch on. */
function switchOn(shares: Share | null, setNumber: number): number {
  let count = 0;
  for (let share = shares; share !== null; share = share.next) {
    const { tally } = share;
    const before = tally.setNumber === setNumber ? tally.total : 0;
    tally.setNumber = setNumber;
    tally.total = before + share.points;
    if (before < tally.needed && tally.total >= tally.needed) count++;
  }
  return count;
}

export function sideSkillCounter(game: Game, weapon: Weapon, goals: Goals): (entry: Entry) => number {
  const tallyOf = remembering((skillId: string): Tally | null => {
    const skill = game.skillById.get(skillId);
    if (!skill || goals.bySkillId.has(skillId)) return null;
    return { setNumber: 0, total: 0, needed: pointsForLevel(skill, 1) };
  });
  const sharesOf = remembering((gear: { skills: SkillLevel[] }) => {
    let shares: Share | null = null;
    for (const { skillId, level } of gear.skills) {
      const tally = tallyOf(skillId);
      if (tally !== null) shares = { tally, points: level, next: shares };
    }
    return shares;
  });
  const weaponShares = sharesOf(weapon);
  let setNumber = 0;

  return (entry) => {
    const { charm, weaponFit } = entry.charm.source;
    let count = switchOn(weaponShares, ++setNumber);
    if (charm) count += switchOn(sharesOf(charm), setNumber);
    for (const piece of entry.pieces) count += switchOn(sharesOf(piece.source), setNumber);
    for (let fit = weaponFit; fit.decoration; fit = fit.rest!)
      count += switchOn(sharesOf(fit.decoration), setNumber);
    return count;
  };
}
