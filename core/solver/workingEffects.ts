import type { Goals } from './goals';
import { itemOf, type Item } from './items';
import type { Work } from './pacing';
import type { ArmorEffect } from './rollOffers';
import { createShelving, measureShelf, type Shelf } from './shelves';
import { measureStage, type Stage } from './stages';
import { advance, walk, type Frame, type Purpose } from './walk';

const STEPS_TO_A_YIELD = 8;

/** Few effects beat one another, so comparing thousands of them costs more than it saves. */
function prepend<Source>(first: Item<Source> | null, item: Item<Source>): Item<Source> {
  item.next = first;
  return item;
}

export function shelveEffects(goals: Goals, effects: ArmorEffect[]): Shelf<ArmorEffect>[] {
  const shelving = createShelving<ArmorEffect>(prepend);
  for (const effect of effects) shelving.add(itemOf(goals, effect, effect.skills, effect.slots, 0));
  return shelving.finish();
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

/** Whether any armor and effect of these stages meet the goals. */
export function* anyEffectWorks(goals: Goals, stages: Stage[]): Work<boolean> {
  const purpose: Purpose = {
    floor: 0,
    stepsToAYield: STEPS_TO_A_YIELD,
    visit(frame: Frame) {
      if (advance(frame, 0)) purpose.floor = Infinity;
      return false;
    },
  };
  if (stages.length > 0) yield* walk(goals, stages[stages.length - 1], purpose);
  return purpose.floor > 0;
}

/** Moves each effect that meets the goals with some armor from its shelf to `working`, in one walk. */
export function* takeWorkingEffects(
  goals: Goals,
  stages: Stage[],
  shelves: Shelf<ArmorEffect>[],
  working: Set<ArmorEffect>,
): Work {
  const purpose: Purpose = {
    floor: 0,
    stepsToAYield: STEPS_TO_A_YIELD,
    visit(frame: Frame) {
      const thinned = new Set<Shelf<ArmorEffect>>();
      while (advance(frame, 0)) {
        working.add(frame.item!.source as ArmorEffect);
        thinned.add(frame.branch!.shelf as Shelf<ArmorEffect>);
      }
      if (thinned.size === 0) return false;
      // The charms still in doubt are weaker, so the bounds tighten.
      for (const shelf of thinned) keepOnlyDoubtful(shelf, working);
      stages.forEach(measureStage);
      if (shelves.every((shelf) => shelf.first === null)) purpose.floor = Infinity;
      return false;
    },
  };
  if (stages.length > 0) yield* walk(goals, stages[stages.length - 1], purpose);
}
