export const sum = (numbers: readonly number[]): number => numbers.reduce((total, n) => total + n, 0);

/** One item for each key, in the order that the keys first appear. */
export const uniqueBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string | number): Item[] => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];
