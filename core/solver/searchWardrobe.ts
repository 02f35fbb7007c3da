import type { ArmorPiece } from '../game/types';
import { sum } from '../lists';
import { asWorn } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import type { Goals } from './goals';
import { itemOf } from './items';
import { DEFENSE_WEIGHT, type Leaderboard } from './leaderboard';
import type { Work } from './pacing';
import { levelsIn } from './room';
import { createShelving, type Shelf } from './shelves';
import { planStages } from './stages';
import { walk } from './walk';
import type { Wardrobe } from './wardrobes';

/** Each round may give up this much defense. Early rounds have few pieces and often fill the list. */
const DEFENSE_LOSS_BY_ROUND = [0, 8, Infinity];

/** Within a round, walks first aim this close to the best score in sight, so few sets enter only to drop out. */
const SCORE_LOSS_BY_WALK = [1, 2, 3, 5, 7, Infinity];

/** Enters a wardrobe's best sets on the board, from the highest scores down. */
export function* searchWardrobe(
  query: SearchQuery,
  goals: Goals,
  wardrobe: Wardrobe,
  charms: Shelf[],
  board: Leaderboard,
): Work {
  const topDefense = (pieces: ArmorPiece[]) => asWorn(pieces[0], query).defense;
  const best = sum(wardrobe.map(topDefense));

  function shelvePart(pieces: ArmorPiece[], loss: number): Shelf[] {
    const least = topDefense(pieces) - loss;
    const shelving = createShelving();
    for (const piece of pieces) {
      const { slots, defense } = asWorn(piece, query);
      if (defense < least) break;
      shelving.add(itemOf(goals, piece, piece.skills, slots, defense * DEFENSE_WEIGHT));
    }
    return shelving.finish();
  }

  // Every set of this wardrobe that scores this much or more has been found.
  let settled = (best + 1) * DEFENSE_WEIGHT;
  for (const loss of DEFENSE_LOSS_BY_ROUND) {
    const roundFloor = (best - loss) * DEFENSE_WEIGHT;
    if (!board.lookBetween(roundFloor, settled)) return;
    const parts = wardrobe.map((pieces) => shelvePart(pieces, loss));
    yield;
    const start = (yield* planStages(goals.all, [...parts, charms])).pop();
    if (start) {
      const bestInSight = Math.min(start.score - levelsIn(goals.room), start.bare);
      for (const scoreLoss of SCORE_LOSS_BY_WALK) {
        const floor = Math.max(roundFloor, bestInSight - scoreLoss);
        if (board.lookBetween(floor, settled)) yield* walk(goals, start, board);
        settled = Math.min(settled, floor);
      }
    }
    settled = roundFloor;
  }
}
