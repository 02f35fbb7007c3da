import type { Game } from '../game/indexGame';
import type { SkillLevel } from '../game/types';
import { weaponOf } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import { queryProblem } from '../sets/queryProblem';
import { findBlockers, findConflict } from './blockers';
import { goalsOf } from './goals';
import { runPaced, type Work } from './pacing';
import { rollOffers, usableOffers, type ArmorEffect, type Offer } from './rollOffers';
import { rankSuggestions } from './suggestions';
import type { LookupOutcome, Pacing } from './types';
import { wardrobesOf } from './wardrobes';
import { weaponFitter } from './weaponFit';
import { findWorkingEffects, unbeatenPieces } from './workingEffects';

const effectsOf = (offers: Offer[]) =>
  ([] as ArmorEffect[]).concat(...new Set(offers.map((offer) => offer.effects)));

/** Fills in the outcome as each part of it is proven, so that a lookup cut short says nothing false. */
function* lookUp(game: Game, query: SearchQuery, outcome: LookupOutcome): Work {
  const weapon = weaponOf(game, query);
  const goals = goalsOf(game, query.skills, weapon);
  const wardrobes = wardrobesOf(game, query).map((wardrobe) =>
    wardrobe.map((pieces) => unbeatenPieces(goals, query, pieces)),
  );
  if (wardrobes.length === 0) {
    outcome.impossible = outcome.noArmorLeft = true;
    return;
  }
  const allOffers = yield* rollOffers(game, goals);
  const noSkill: ArmorEffect = { skills: [], slots: [] };
  const forged = game.forgedCharms.map(({ id, skills }) => ({
    id,
    effect: skills.some(({ skillId }) => goals.bySkillId.has(skillId)) ? { skills, slots: [] } : noSkill,
  }));
  const forgedEffects = [...new Set(forged.map(({ effect }) => effect))];

  function* obtainable(
    skills: SkillLevel[],
    enoughPicks: number,
  ): Work<{ offers: Offer[]; effects: ArmorEffect[] }> {
    const fitWeapon = weaponFitter(game, goalsOf(game, skills, weapon), weapon.slots);
    const offers = yield* usableOffers(allOffers, fitWeapon, enoughPicks);
    return { offers, effects: effectsOf(offers).concat(fitWeapon([], []) ? forgedEffects : []) };
  }

  const { offers, effects } = yield* obtainable(query.skills, Infinity);
  const working = new Set<ArmorEffect>();
  yield* findWorkingEffects(goals, query, wardrobes, effects, working);
  outcome.forgedIds = forged.filter(({ effect }) => working.has(effect)).map(({ id }) => id);
  if (working.size > 0) {
    outcome.suggestions = yield* rankSuggestions(game, offers, working);
    return;
  }
  outcome.impossible = true;

  const effectsByWeaponSkills = new Map<string, ArmorEffect[]>();
  function* isPossible(skills: SkillLevel[]): Work<boolean> {
    const weaponSkills = skills.filter(({ skillId }) => game.skillById.get(skillId)!.category === 'weapon');
    const key = JSON.stringify(weaponSkills);
    if (!effectsByWeaponSkills.has(key)) {
      effectsByWeaponSkills.set(key, (yield* obtainable(weaponSkills, 1)).effects);
    }
    const candidates = effectsByWeaponSkills.get(key)!;
    const found = new Set<ArmorEffect>();
    if (candidates.length > 0)
      yield* findWorkingEffects(goalsOf(game, skills, weapon), query, wardrobes, candidates, found, 1);
    return found.size > 0;
  }
  outcome.blockers = yield* findBlockers(query.skills, isPossible);
  if (outcome.blockers.length === 0) outcome.conflictIds = yield* findConflict(query.skills, isPossible);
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
