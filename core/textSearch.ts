const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’‘`]/g;
/** Letters of scripts that no name uses count as letters too, or typing them would match every name. */
const SEPARATORS = /[^a-z0-9\u0370-\u1fff\u3041-\u30fa\u30fc\u3400-\u9fff]+/;

const wordsOf = (text: string): string[] =>
  text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').replace(APOSTROPHES, '').split(SEPARATORS);

/** Names as search sees them, with no case, accents, spaces or punctuation. Work it out once for each row. */
export const searchKey = (...names: string[]): string =>
  names.map((name) => wordsOf(name).join('')).join(' ');

/** Tests whether a key holds every word that was typed, in any order. */
export function matcherFor(typed: string): (key: string) => boolean {
  const words = wordsOf(typed);
  return (key) => words.every((word) => key.includes(word));
}
