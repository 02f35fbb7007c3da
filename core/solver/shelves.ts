import { insertItem, type Grant, type Item } from './items';
import { levelsIn, widest } from './room';

/** The most that one item of a choice, or several in a row, can add. Each field is a separate maximum. */
export type Bounds = { room: number; levels: number; topMerit: number; score: number; bare: number };

/** The items of one part that give the same points to goals without a decoration. */
export type Shelf<Source = unknown> = Bounds & { fixedGrants: Grant | null; first: Item<Source> | null };

/** Shelves and stages are made alike, which lets Hermes read their bounds quickly. */
export const choiceOf = <First>(first: First, fixedGrants: Grant | null = null) => ({
  room: 0,
  levels: 0,
  topMerit: 0,
  score: 0,
  bare: 0,
  fixedGrants,
  first,
});

export function raiseBounds(
  bounds: Bounds,
  room: number,
  levels: number,
  merit: number,
  score: number,
  bare: number,
): void {
  bounds.room = widest(bounds.room, room);
  if (levels > bounds.levels) bounds.levels = levels;
  if (merit > bounds.topMerit) bounds.topMerit = merit;
  if (score > bounds.score) bounds.score = score;
  if (bare > bounds.bare) bounds.bare = bare;
}

export function measureShelf(shelf: Shelf): void {
  shelf.room = shelf.levels = shelf.topMerit = shelf.score = shelf.bare = 0;
  for (let item = shelf.first; item !== null; item = item.next) {
    raiseBounds(shelf, item.mostRoom, levelsIn(item.mostRoom), item.merit, item.mostScore, item.bareScore);
  }
}

/** Shelves items, with the beaten ones filed under the rest unless `insert` does otherwise. */
export function createShelving<Source>(insert = insertItem<Source>) {
  const byKey = new Map<number, Shelf<Source>>();
  const shelves: Shelf<Source>[] = [];
  return {
    add(item: Item<Source>): void {
      let shelf = byKey.get(item.fixedKey);
      if (shelf === undefined) {
        shelf = choiceOf(null, item.fixedGrants);
        byKey.set(item.fixedKey, shelf);
        shelves.push(shelf);
      }
      shelf.first = insert(shelf.first, item);
    },
    finish(): Shelf<Source>[] {
      for (const shelf of shelves) measureShelf(shelf);
      return shelves;
    },
  };
}
