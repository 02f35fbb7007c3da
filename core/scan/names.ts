// Tolerant matching of recognised text against the game's names.
import { remembering } from '../remembering';

/** Stands for text that is there but could not be read. It survives folding and matches no name. */
export const UNREADABLE = '?';

/** Water and ice. Their skills roll in the same places, so only a sharp picture tells them apart. */
export const ONE_DOT_APART = /[水氷]/;

/** Each group's characters are taken for its first, because engines confuse them. */
const LOOKALIKES =
  '1il|! 0o 氷永 雷電 力カ 口ロ 一ー 工エェ 卜ト 夕タ 二ニ 八ハ 才オォ アァ イィ ツッ ヤャ ユュ ヨョ';
const FOLDED = new Map(LOOKALIKES.split(' ').flatMap((group) => [...group].map((one) => [one, group[0]])));

const foldCharacter = remembering((character) =>
  character
    .normalize('NFKD')
    .toLowerCase()
    .replace(/./g, (part) => FOLDED.get(part) ?? part)
    .replace(/[^a-z0-9/?ぁ-ゖァ-ヺー一-鿿]/g, ''),
);

/** Text without what recognition gets wrong: case, width, accents, voicing marks, spaces and punctuation. */
export function fold(text: string): string {
  let folded = '';
  for (let at = 0; at < text.length; at++) folded += foldCharacter(text[at]);
  return folded;
}

/** What each folded name stands for. */
export type Names<Item> = Map<string, Item[]>;

/** No name is longer, and each character needs a bit. */
const LONGEST_TEXT = 30;
const LEAST_LIKENESS = 0.6;

/** For each character, a bit for each position at which it occurs. */
function positionsIn(text: string): Map<string, number> {
  const positions = new Map<string, number>();
  [...text.slice(0, LONGEST_TEXT)].forEach((one, at) =>
    positions.set(one, (positions.get(one) ?? 0) | (1 << at)),
  );
  return positions;
}

/** The length of the longest common subsequence, by Hyyrö's bit-parallel method: the plain table is too slow on Hermes. */
function sharedLength(positions: Map<string, number>, name: string): number {
  let unmatched = -1;
  for (let at = 0; at < name.length; at++) {
    const matches = unmatched & (positions.get(name[at]) ?? 0);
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
export function possibleItems<Item>(names: Names<Item>, text: string): Item[] {
  const exact = names.get(text);
  if (exact || !text) return exact ?? [];

  const positions = positionsIn(text);
  const compared = [...names.keys()].map((name) => {
    const shared = sharedLength(positions, name);
    const faults = Math.max(name.length, text.length) - shared;
    return { name, shared, faults, likeness: (2 * shared) / (name.length + text.length) };
  });
  const likeliest = compared.reduce((best, next) => (next.likeness > best.likeness ? next : best));
  if (likeliest.likeness < LEAST_LIKENESS) return [];
  // In a text with several faults, the one character that sets two names apart may be another.
  const needed = likeliest.shared - (likeliest.faults > 1 ? 1 : 0);
  return compared
    .filter(({ shared, faults }) => shared > 0 && (shared >= needed || faults <= likeliest.faults))
    .flatMap(({ name }) => names.get(name)!);
}

/** Whether a text is one name, and is also what hiding part of another would leave. */
export function isAlsoPartOfName(names: Names<unknown>, text: string): boolean {
  if (!names.has(text)) return false;
  const withGaps = new RegExp([...text].join('.*'), 'g');
  return [...names.keys()].join('\n').match(withGaps)!.length > 1;
}
