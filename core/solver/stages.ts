// Goals without a decoration (bonuses, mostly) are settled here, once, in a graph of stages.
// Any path through it meets them all, so the walk only has to count slots.
import { groupBy } from '../lists';
import type { Goal } from './goals';
import { addPoints } from './items';
import type { Work } from './pacing';
import { choiceOf, raiseBounds, type Bounds, type Shelf } from './shelves';

/** Some parts are chosen, and certain points are still missing. The bounds cover all that is left to choose. */
export type Stage = Bounds & { first: Branch | null };
export type Branch = { shelf: Shelf; rest: Stage; other: Branch | null };

const STAGES_TO_A_YIELD = 32;

export function measureStage(stage: Stage): void {
  stage.room = stage.levels = stage.topMerit = stage.score = stage.bare = 0;
  for (let branch = stage.first; branch !== null; branch = branch.other) {
    const { shelf, rest } = branch;
    raiseBounds(
      stage,
      shelf.room + rest.room,
      shelf.levels + rest.levels,
      shelf.topMerit + rest.topMerit,
      shelf.score + rest.score,
      shelf.bare + rest.bare,
    );
  }
}

const stageFrom = choiceOf<Branch | null>;

/** For each depth, the most points of a category that the shelves from there on can give. */
function reachOf(parts: Shelf[][], category: string): number[] {
  const reach = [0];
  for (const shelves of [...parts].reverse()) {
    let most = 0;
    for (const shelf of shelves) {
      let points = 0;
      for (let grant = shelf.fixedGrants; grant !== null; grant = grant.more) {
        if (grant.goal.category === category) points += grant.points;
      }
      most = Math.max(most, points);
    }
    reach.unshift(reach[0] + most);
  }
  return reach;
}

/** The stages from which all goals can be met, each before any that leads to it. The last is the start. */
export function* planStages(goals: Goal[], parts: Shelf[][]): Work<Stage[]> {
  const fixedGoals = goals.filter((goal) => goal.pointRoom === 0 && goal.category !== 'weapon');
  const categories = [...groupBy(fixedGoals, (goal) => goal.category)].map(([category, its]) => ({
    goals: its,
    reach: reachOf(parts, category),
  }));
  const known = new Map<number, Stage | null>();
  const stages: Stage[] = [];

  /** A number for what is missing at this depth, or -1 if it is plainly out of reach. */
  function stateAt(depth: number): number {
    let state = 0;
    for (const category of categories) {
      let total = 0;
      for (const { missing, points } of category.goals) {
        state *= points + 1;
        if (missing <= 0) continue;
        state += missing;
        total += missing;
      }
      if (total > category.reach[depth]) return -1;
    }
    return state * (parts.length + 1) + depth;
  }

  function* plan(depth: number, state: number): Work<Stage | null> {
    const branches: Branch[] = [];
    for (const shelf of parts[depth]) {
      addPoints(shelf.fixedGrants, 1);
      const next = stateAt(depth + 1);
      let rest = known.get(next);
      if (rest === undefined) rest = yield* plan(depth + 1, next);
      if (rest !== null) branches.push({ shelf, rest, other: null });
      addPoints(shelf.fixedGrants, -1);
    }
    let stage: Stage | null = null;
    if (branches.length > 0) {
      branches.sort((a, b) => b.shelf.score + b.rest.score - a.shelf.score - a.rest.score);
      for (let at = 1; at < branches.length; at++) branches[at - 1].other = branches[at];
      stage = stageFrom(branches[0]);
      measureStage(stage);
      stages.push(stage);
    }
    known.set(state, stage);
    if (known.size % STAGES_TO_A_YIELD === 0) yield;
    return stage;
  }

  known.set(-1, null).set(parts.length, stageFrom(null));
  const start = stateAt(0);
  return start >= 0 && (yield* plan(0, start)) ? stages : [];
}
