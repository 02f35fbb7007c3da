import type { ArmorPiece } from '../game/types';
import { asWorn } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import type { Goals } from './goals';
import { itemOf, type Item } from './items';
import type { Work } from './pacing';
import type { ArmorEffect } from './rollOffers';
import { measureShelf, shelve, type Shelf } from './shelves';
import { measureStage, planStages } from './stages';
import { advance, walk, type Frame, type Purpose } from './walk';
import type { Wardrobe } from './wardrobes';

/** Defense has no say in whether a build is possible, so far fewer pieces are unbeaten. */
const shelvePieces = (goals: Goals, query: SearchQuery, pieces: ArmorPiece[]) =>
  shelve(pieces.map((piece) => itemOf(goals, piece, piece.skills, asWorn(piece, query).slots, 0)));

/** Few effects beat one another, so comparing thousands of them costs more than it saves. */
function prepend<Source>(first: Item<Source> | null, item: Item<Source>): Item<Source> {
  item.next = first;
  return item;
}

/** What is beaten for some goals stays beaten when they are lowered, so it can be dropped once. */
export function unbeatenPieces(goals: Goals, query: SearchQuery, pieces: ArmorPiece[]): ArmorPiece[] {
  const unbeaten: ArmorPiece[] = [];
  for (const shelf of shelvePieces(goals, query, pieces)) {
    for (let item = shelf.first; item !== null; item = item.next) unbeaten.push(item.source);
  }
  return unbeaten;
}

function keepOnlyDoubtful(shelf: Shelf<ArmorEffect>, working: Set<ArmorEffect>): void {
  let kept: Item<ArmorEffect> | null = null;
  for (let item = shelf.first; item !== null;) {
    const { next } = item;
    if (!working.has(item.source)) kept = prepend(kept, item);
    item = next;
  }
  shelf.first = kept;
  measureShelf(shelf);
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
  const charmShelves = shelve(
    effects.map((effect) => itemOf(goals, effect, effect.skills, effect.slots, 0)),
    prepend,
  );
  for (const wardrobe of wardrobes) {
    if (working.size >= enough) return;
    const parts = wardrobe.map((pieces) => shelvePieces(goals, query, pieces));
    yield;
    const stages = yield* planStages(goals.all, [...parts, charmShelves]);
    const purpose: Purpose = {
      floor: 0,
      visit(frame: Frame) {
        const before = working.size;
        while (working.size < enough && advance(frame, 0)) working.add(frame.item!.source as ArmorEffect);
        if (working.size >= enough) purpose.floor = Infinity;
        else if (working.size > before) {
          // The charms still in doubt are weaker, so the bounds tighten.
          for (const shelf of charmShelves) keepOnlyDoubtful(shelf, working);
          stages.forEach(measureStage);
        }
        return false;
      },
    };
    if (stages.length > 0) yield* walk(goals, stages[stages.length - 1], purpose);
  }
}
