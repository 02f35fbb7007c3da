export const sum = (numbers: readonly number[]): number => numbers.reduce((total, n) => total + n, 0);

/** One item for each key, in the order that the keys first appear. */
export const uniqueBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string | number): Item[] => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** The items of each key, in their order. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Sorts from low to high by a number that takes few values. Unlike Hermes's sort, it keeps the order of ties. */
export const sortedByTier = <Item>(items: readonly Item[], tierOf: (item: Item) => number): Item[] =>
  ([] as Item[]).concat(...[...groupBy(items, tierOf)].sort(([a], [b]) => a - b).map(([, tier]) => tier));
