import type { Game } from '../game/indexGame';
import type { OwnedCharm } from '../sets/armorSet';
import { weaponOf } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import { queryProblem } from '../sets/queryProblem';
import { shelveCharms } from './charmItems';
import { goalsOf } from './goals';
import { createLeaderboard } from './leaderboard';
import { runPaced, type Work } from './pacing';
import { presentSets } from './presentSets';
import { searchWardrobe } from './searchWardrobe';
import type { Pacing, SearchOutcome } from './types';
import { wardrobesOf } from './wardrobes';
import { weaponFitter } from './weaponFit';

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
  const board = createLeaderboard();

  function* search(): Work {
    const charmShelves = yield* shelveCharms(goals, charms, weaponFitter(game, goals, weapon.slots));
    if (charmShelves.length === 0) return;
    for (const wardrobe of wardrobesOf(game, query))
      yield* searchWardrobe(query, goals, wardrobe, charmShelves, board);
  }
  const complete = await runPaced(search(), pacing);
  return { sets: presentSets(game, weapon, goals, board.entries()), complete };
}
