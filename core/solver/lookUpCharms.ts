import type { Game } from '../game/indexGame';
import type { SearchQuery } from '../sets/query';
import { queryProblem } from '../sets/queryProblem';
import { findBlockers, findConflict } from './blockers';
import { runPaced, type Work } from './pacing';
import { rankSuggestions } from './suggestions';
import { setUpTrial } from './trial';
import type { LookupOutcome, Pacing } from './types';
import { wardrobesOf } from './wardrobes';

/** Fills in the outcome as each part of it is proven, so that a lookup cut short says nothing false. */
function* lookUp(game: Game, query: SearchQuery, outcome: LookupOutcome): Work {
  const wardrobes = wardrobesOf(game, query);
  if (wardrobes.length === 0) {
    outcome.impossible = outcome.noArmorLeft = true;
    return;
  }
  const trial = yield* setUpTrial(game, query, wardrobes);
  const { offers, working, forgedIds } = yield* trial.findWorking();
  outcome.forgedIds = forgedIds;
  if (working.size > 0) {
    outcome.suggestions = yield* rankSuggestions(game, offers, working);
    return;
  }
  outcome.impossible = true;
  outcome.blockers = yield* findBlockers(query.skills, trial);
  if (outcome.blockers.length === 0) outcome.conflictIds = yield* findConflict(query.skills, trial);
}

/** The obtainable charms that would complete a build or, if there are none, the skills in the way. */
export async function lookUpCharms(game: Game, query: SearchQuery, pacing: Pacing): Promise<LookupOutcome> {
  const problem = queryProblem(game, query);
  if (problem) throw new Error(problem);
  const outcome: LookupOutcome = {
    complete: false,
    suggestions: [],
    forgedIds: [],
    impossible: false,
    blockers: [],
    conflictIds: [],
    noArmorLeft: false,
  };
  outcome.complete = await runPaced(lookUp(game, query, outcome), pacing);
  return outcome;
}
