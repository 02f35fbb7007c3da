import type { Game } from '../game/indexGame';
import type { ArmorSet } from '../sets/armorSet';
import type { Weapon } from '../sets/gear';
import { countActiveSkills } from '../sets/setSkills';
import type { Goals } from './goals';
import { addPoints } from './items';
import { DEFENSE_WEIGHT, type Entry } from './leaderboard';
import { openSlots } from './room';

function toSet(goals: Goals, { score, balance, pieces, charm }: Entry): ArmorSet {
  const { weaponFit } = charm.source;
  const decorationIds: string[] = [];
  for (let fit = weaponFit; fit.decoration; fit = fit.rest!) decorationIds.push(fit.decoration.id);
  for (const goal of goals.all) goal.missing = goal.points;
  for (const piece of pieces) addPoints(piece.grants, 1);
  addPoints(charm.grants, 1);
  for (const goal of goals.all) {
    if (goal.decoration) for (; goal.missing > 0; goal.missing--) decorationIds.push(goal.decoration.id);
  }
  return {
    pieceIds: pieces.map((piece) => piece.source.id),
    charm: charm.source.charm,
    decorationIds,
    defense: Math.floor(score / DEFENSE_WEIGHT),
    openSlots: openSlots(balance),
    openWeaponSlots: openSlots(weaponFit.balance),
  };
}

/** The entries as sets. Ties are listed by their number of active skills, most first. */
export function presentSets(game: Game, weapon: Weapon, goals: Goals, entries: Entry[]): ArmorSet[] {
  return entries
    .map((entry, at) => {
      const set = toSet(goals, entry);
      return { set, at, score: entry.score, skills: countActiveSkills(game, weapon, set) };
    })
    .sort((a, b) => b.score - a.score || b.skills - a.skills || a.at - b.at)
    .map(({ set }) => set);
}
