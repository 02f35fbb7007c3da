import type { ArmorPiece } from '../game/types';
import { asWorn } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import type { Goals } from './goals';
import { afterSuccess, itemOf, type Item } from './items';
import type { Work } from './pacing';
import type { ArmorEffect } from './rollOffers';
import { measureShelf, shelve, type Shelf } from './shelves';
import { measureStage, planStages } from './stages';
import { advance, walk, type Frame, type Purpose } from './walk';
import type { Wardrobe } from './wardrobes';

/** Defense has no say in whether a build is possible, so far fewer pieces are unbeaten. */
const shelvePieces = (goals: Goals, query: SearchQuery, pieces: ArmorPiece[]) =>
  shelve(pieces.map((piece) => itemOf(goals, piece, piece.skills, asWorn(piece, query).slots, 0)));

const shelveEffects = (goals: Goals, effects: ArmorEffect[]) =>
  shelve(effects.map((effect) => itemOf(goals, effect, effect.skills, effect.slots, 0)));

function unbeaten<Source>(shelves: Shelf<Source>[]): Source[] {
  const sources: Source[] = [];
  for (const shelf of shelves)
    for (let item = shelf.first; item !== null; item = item.next) sources.push(item.source);
  return sources;
}

/** What is beaten for some goals stays beaten when they are lowered, so it can be dropped once. */
export const unbeatenPieces = (goals: Goals, query: SearchQuery, wardrobe: Wardrobe): Wardrobe =>
  wardrobe.map((pieces) => unbeaten(shelvePieces(goals, query, pieces)));

export const unbeatenEffects = (goals: Goals, effects: ArmorEffect[]) =>
  unbeaten(shelveEffects(goals, effects));

/** Takes an item off its shelf, and puts those that it beat in its place. */
function retire(shelf: Shelf, item: Item): Item | null {
  const following = afterSuccess(item);
  let before = shelf.first!;
  if (before === item) shelf.first = following;
  else {
    while (before.next !== item) before = before.next!;
    before.next = following;
  }
  return following;
}

/** Adds to `working` each effect that completes the goals with some armor, in one pass, up to `enough` of them. */
export function* findWorkingEffects(
  goals: Goals,
  query: SearchQuery,
  wardrobes: Wardrobe[],
  effects: ArmorEffect[],
  working: Set<ArmorEffect>,
  enough = effects.length,
): Work {
  const charmShelves = shelveEffects(goals, effects);
  for (const wardrobe of wardrobes) {
    if (working.size >= enough) return;
    const parts = wardrobe.map((pieces) => shelvePieces(goals, query, pieces));
    yield;
    const stages = yield* planStages(goals.all, [...parts, charmShelves]);
    const purpose: Purpose = {
      floor: 0,
      visit(frame: Frame) {
        const before = working.size;
        while (working.size < enough && advance(frame, 0)) {
          working.add(frame.item!.source as ArmorEffect);
          frame.cursor = retire(frame.branch!.shelf, frame.item!);
        }
        if (working.size >= enough) purpose.floor = Infinity;
        else if (working.size > before) {
          // The charms still in doubt are weaker, so the bounds tighten.
          charmShelves.forEach(measureShelf);
          stages.forEach(measureStage);
        }
        return false;
      },
    };
    if (stages.length > 0) yield* walk(goals.all, stages[stages.length - 1], purpose);
  }
}
