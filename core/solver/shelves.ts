import { insertItem, type Grant, type Item } from './items';
import { levelsIn, widest } from './room';

/** The most that one item of a choice, or several in a row, can add. Each field is a separate maximum. */
export type Bounds = { room: number; levels: number; merit: number; score: number };

/** The items of one part that give the same points to goals without a decoration. */
export type Shelf<Source = unknown> = Bounds & { fixedGrants: Grant | null; first: Item<Source> | null };

export function raiseBounds(
  bounds: Bounds,
  room: number,
  levels: number,
  merit: number,
  score: number,
): void {
  bounds.room = widest(bounds.room, room);
  if (levels > bounds.levels) bounds.levels = levels;
  if (merit > bounds.merit) bounds.merit = merit;
  if (score > bounds.score) bounds.score = score;
}

export function measureShelf(shelf: Shelf): void {
  shelf.room = shelf.levels = shelf.merit = shelf.score = 0;
  for (let item = shelf.first; item !== null; item = item.next) {
    raiseBounds(shelf, item.mostRoom, levelsIn(item.mostRoom), item.merit, item.mostScore);
  }
}

/** Shelves items, with the beaten ones filed under the rest unless `add` does otherwise. */
export function shelve<Source>(items: readonly Item<Source>[], add = insertItem<Source>): Shelf<Source>[] {
  const byKey = new Map<number, Shelf<Source>>();
  for (const item of items) {
    const { fixedKey, fixedGrants } = item;
    const shelf = byKey.get(fixedKey);
    if (shelf) shelf.first = add(shelf.first, item);
    else byKey.set(fixedKey, { room: 0, levels: 0, merit: 0, score: 0, fixedGrants, first: item });
  }
  const shelves = [...byKey.values()];
  shelves.forEach(measureShelf);
  return shelves;
}
