// Tolerant matching of recognised text against the game's names.

/** Stands for text that is there but could not be read. It survives folding and matches no name. */
export const UNREADABLE = '?';

/** Water and ice. Their skills roll in the same places, so only a sharp picture tells them apart. */
export const ONE_DOT_APART = /[水氷]/;

/** Each group's characters are taken for its first, because engines confuse them. */
const LOOKALIKES =
  '1il|! 0o 氷永 雷電 力カ 口ロ 一ー 工エェ 卜ト 夕タ 二ニ 八ハ 才オォ アァ イィ ツッ ヤャ ユュ ヨョ';
const FOLDED = new Map(LOOKALIKES.split(' ').flatMap((group) => [...group].map((one) => [one, group[0]])));

/** Text without what recognition gets wrong: case, width, accents, voicing marks, spaces and punctuation. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9/|!?ぁ-ゖァ-ヺー一-鿿]/g, '')
    .replace(/./g, (character) => FOLDED.get(character) ?? character);

/** A folded name, with a bit for each position at which a character occurs. */
export type Entry<Item> = { item: Item; text: string; positions: Record<string, number> };

const LONGEST_NAME = 30;
const LEAST_LIKENESS = 0.6;

export function entryFor<Item>(item: Item, name: string): Entry<Item> {
  const text = fold(name).slice(0, LONGEST_NAME);
  const positions: Record<string, number> = {};
  for (let at = 0; at < text.length; at++) positions[text[at]] |= 1 << at;
  return { item, text, positions };
}

/** The length of the longest common subsequence, by Hyyrö's bit-parallel method: the plain table is too slow on Hermes. */
function sharedLength({ positions }: Entry<unknown>, characters: string[]): number {
  let unmatched = -1;
  for (let at = 0; at < characters.length; at++) {
    const matches = unmatched & positions[characters[at]];
    unmatched = (unmatched + matches) | (unmatched - matches);
  }
  let shared = 0;
  for (let matched = ~unmatched; matched; matched &= matched - 1) shared++;
  return shared;
}

/**
 * All that a folded text may name. Unless it is exact, a name is ruled out only if it explains fewer of the
 * characters than the likeliest does and needs more faults. So "?属性強化" stays open between 毒, 麻痺 and 睡眠.
 */
export function possibleItems<Item>(entries: readonly Entry<Item>[], text: string): Item[] {
  const exact = entries.filter((entry) => entry.text === text);
  if (exact.length > 0 || !text) return exact.map(({ item }) => item);

  const characters = text.split('');
  const compared = entries.map((entry) => {
    const shared = sharedLength(entry, characters);
    const faults = Math.max(entry.text.length, text.length) - shared;
    return { item: entry.item, shared, faults, likeness: (2 * shared) / (entry.text.length + text.length) };
  });
  const likeliest = compared.reduce((best, next) => (next.likeness > best.likeness ? next : best));
  if (likeliest.likeness < LEAST_LIKENESS) return [];
  // In a text with several faults, the one character that sets two names apart may be another.
  const needed = likeliest.shared - (likeliest.faults > 1 ? 1 : 0);
  return compared
    .filter(({ shared, faults }) => shared > 0 && (shared >= needed || faults <= likeliest.faults))
    .map(({ item }) => item);
}
