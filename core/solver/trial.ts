// The armor and every obtainable charm, set out once for a query and then tried for it or for a little less.
import type { Game } from '../game/indexGame';
import type { ArmorPiece, SkillLevel } from '../game/types';
import { weaponOf } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import { goalsOf, pointsWanted, sparePoints, type Goal } from './goals';
import { obtainableCharms } from './obtainableCharms';
import { rememberingWork, type Work } from './pacing';
import { rackOf, unbeatenPieces, type Rack } from './racks';
import type { ArmorEffect, Offer } from './rollOffers';
import type { Shelf } from './shelves';
import { planStages, type Stage } from './stages';
import { anyEffectWorks, takeWorkingEffects } from './workingEffects';

export type Trial = {
  /** Finds all that completes the build. If anything does, the trial is used up. */
  findWorking(): Work<{ offers: Offer[]; working: Set<ArmorEffect>; forgedIds: string[] }>;
  /** Whether some charm completes the build. */
  isPossible(): Work<boolean>;
  /** For a build that is not possible: whether it is with one skill at a lower level. */
  isPossibleWith(lowered: SkillLevel): Work<boolean>;
  /** A trial of only some of the skills. */
  narrowedTo(skills: SkillLevel[]): Work<Trial>;
};

export function* setUpTrial(game: Game, query: SearchQuery, wardrobes: ArmorPiece[][][]): Work<Trial> {
  const weapon = weaponOf(game, query);
  const goals = goalsOf(game, query.skills, weapon);
  const charms = obtainableCharms(game, goals, weapon.slots);
  const racks: Rack[] = [];
  for (const wardrobe of wardrobes) racks.push(yield* rackOf(goals, query, wardrobe));

  // The charms depend only on the weapon's goals, and the stages on those and the others without a decoration.
  const charmsOnce = rememberingWork<Shelf[]>();
  const stagesOnce = rememberingWork<Stage[]>();
  const missingOf = (counts: (goal: Goal) => boolean) =>
    `${goals.all.filter(counts).map((goal) => goal.missing)}`;

  function* isPossible(): Work<boolean> {
    yield;
    const shelves = yield* charmsOnce(
      missingOf((goal) => goal.category === 'weapon'),
      charms.strongest,
    );
    if (shelves.length === 0) return false;
    const missing = missingOf((goal) => goal.pointRoom === 0);
    for (const [at, rack] of racks.entries()) {
      const stages = yield* stagesOnce(`${at}|${missing}`, () => planStages(goals.all, [...rack, shelves]));
      if (yield* anyEffectWorks(goals, stages)) return true;
    }
    return false;
  }

  function* isPossibleWith(lowered: SkillLevel): Work<boolean> {
    const goal = goals.bySkillId.get(lowered.skillId);
    if (!goal) return false;
    const points = goal.points - pointsWanted(game, lowered, weapon);
    sparePoints(goals, goal, points);
    const possible = yield* isPossible();
    sparePoints(goals, goal, -points);
    return possible;
  }

  function* findWorking() {
    const { offers, shelves } = yield* charms.all();
    const working = new Set<ArmorEffect>();
    for (const rack of racks) {
      if (shelves.every((shelf) => shelf.first === null)) break;
      yield* takeWorkingEffects(goals, yield* planStages(goals.all, [...rack, shelves]), shelves, working);
    }
    return { offers, working, forgedIds: charms.forgedIdsAmong(working) };
  }

  const narrowedTo = (skills: SkillLevel[]) =>
    setUpTrial(game, { ...query, skills }, racks.map(unbeatenPieces));
  return { findWorking, isPossible, isPossibleWith, narrowedTo };
}
