import type { Game } from '../game/indexGame';
import type { ArmorPiece } from '../game/types';
import { sum } from '../lists';
import type { OwnedCharm } from '../sets/armorSet';
import { asWorn, weaponOf } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import { queryProblem } from '../sets/queryProblem';
import { charmItems } from './charmItems';
import { goalsOf, type Goals } from './goals';
import { itemOf, type Item } from './items';
import { DEFENSE_WEIGHT, createLeaderboard, type Leaderboard } from './leaderboard';
import { runPaced, type Work } from './pacing';
import { presentSets } from './presentSets';
import { shelve } from './shelves';
import { planStages } from './stages';
import type { Pacing, SearchOutcome } from './types';
import { walk } from './walk';
import { wardrobesOf, type Wardrobe } from './wardrobes';
import { weaponFitter } from './weaponFit';

/** Each round may give up this much defense. Early rounds have few pieces and often fill the list. */
const DEFENSE_LOSS_BY_ROUND = [0, 8, Infinity];

function* search(
  query: SearchQuery,
  goals: Goals,
  wardrobes: Wardrobe[],
  charms: Work<Item[]>,
  board: Leaderboard,
): Work {
  const charmShelves = shelve(yield* charms);
  if (charmShelves.length === 0) return;

  const toItem = (piece: ArmorPiece) => {
    const { slots, defense } = asWorn(piece, query);
    return itemOf(goals, piece, piece.skills, slots, defense * DEFENSE_WEIGHT);
  };
  for (const wardrobe of wardrobes) {
    const defenses = wardrobe.map((pieces) => pieces.map((piece) => asWorn(piece, query).defense));
    const best = defenses.map((list) => Math.max(...list));
    let settledDefense = Infinity;
    for (const loss of DEFENSE_LOSS_BY_ROUND) {
      const leastDefense = sum(best) - loss;
      if (!board.beginRound(leastDefense, Math.min(settledDefense, sum(best) + 1))) break;
      const parts = wardrobe.map((pieces, part) =>
        shelve(pieces.filter((_, at) => defenses[part][at] >= best[part] - loss).map(toItem)),
      );
      yield;
      const start = (yield* planStages(goals.all, [...parts, charmShelves])).pop();
      if (start) yield* walk(goals.all, start, board);
      settledDefense = leastDefense;
    }
  }
}

/** The best 50 armor combinations, each with its best charm and decorations. Rejects a bad query. */
export async function findSets(
  game: Game,
  query: SearchQuery,
  charms: readonly OwnedCharm[],
  pacing: Pacing,
): Promise<SearchOutcome> {
  const problem = queryProblem(game, query);
  if (problem) throw new Error(problem);
  const weapon = weaponOf(game, query);
  const goals = goalsOf(game, query.skills, weapon);
  const fitted = charmItems(goals, charms, weaponFitter(game, goals, weapon.slots));
  const board = createLeaderboard();
  const complete = await runPaced(search(query, goals, wardrobesOf(game, query), fitted, board), pacing);
  return { sets: presentSets(game, weapon, goals, board.entries), complete };
}
