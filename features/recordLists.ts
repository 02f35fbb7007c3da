// Reducers give these the list behind their draft, since a draft makes a proxy of every record that is read.

type Identified = { id: string };

/** Replaces the record that has this id, or else inserts it. */
export const withRecord = <Item extends Identified>(list: Item[], record: Item, at = 0): Item[] =>
  list.some(({ id }) => id === record.id)
    ? list.map((item) => (item.id === record.id ? record : item))
    : list.slice(0, at).concat(record, list.slice(at));

export const withoutRecord = <Item extends Identified>(list: Item[], id: string): Item[] =>
  list.filter((item) => item.id !== id);
