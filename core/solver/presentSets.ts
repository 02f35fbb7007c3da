import type { Game } from '../game/indexGame';
import type { ArmorSet } from '../sets/armorSet';
import { weaponOf } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import { activeSkills } from '../sets/setSkills';
import { goalsOf, type Goal } from './goals';
import { DEFENSE_WEIGHT, type Entry } from './leaderboard';
import { openSlots } from './room';

function toSet(goals: Goal[], { score, balance, pieces, charm }: Entry): ArmorSet {
  const { weaponFit } = charm.source;
  const decorationIds: string[] = [];
  for (let fit = weaponFit; fit.decoration; fit = fit.rest!) decorationIds.push(fit.decoration.id);
  const worn = [...pieces, charm];
  for (const { skillId, points, decoration } of goals) {
    if (!decoration) continue;
    let missing = points;
    for (const item of worn) {
      for (let grant = item.grants; grant !== null; grant = grant.next) {
        if (grant.goal.skillId === skillId) missing -= grant.points;
      }
    }
    for (; missing > 0; missing--) decorationIds.push(decoration.id);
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
export function presentSets(game: Game, query: SearchQuery, entries: Entry[]): ArmorSet[] {
  const goals = goalsOf(game, query.skills, weaponOf(game, query)).all;
  return entries
    .map((entry, at) => {
      const set = toSet(goals, entry);
      return { set, at, score: entry.score, skills: activeSkills(game, query, set).length };
    })
    .sort((a, b) => b.score - a.score || b.skills - a.skills || a.at - b.at)
    .map(({ set }) => set);
}
