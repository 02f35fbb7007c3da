import type { Game } from '../game/indexGame';
import type { CharmRarity, ForgedCharm } from '../game/types';
import { fold, type Names } from './names';
import type { GameLanguage } from './types';

/** The names that a charm panel can show. Skills stand for their ids. */
export type Vocabulary = { charms: Names<CharmRarity | ForgedCharm>; skills: Names<string> };

/** A forged charm's numeral is a row of strokes that engines miscount, so its skill level tells the tier. */
export const withoutTier = (name: string): string => name.replace(/ [IV]+$|[Ⅰ-Ⅴ]$/, '');

function namesOf<Row, Item>(
  rows: Row[],
  nameOf: (row: Row) => string,
  itemOf: (row: Row) => Item,
): Names<Item> {
  const names: Names<Item> = new Map();
  rows.forEach((row) => {
    const name = fold(nameOf(row));
    names.set(name, (names.get(name) ?? []).concat(itemOf(row)));
  });
  return names;
}

function buildVocabulary(game: Game, language: GameLanguage): Vocabulary {
  const key = language === 'ja' ? 'nameJa' : 'name';
  return {
    charms: namesOf(
      [...game.charmRarities, ...game.forgedCharms],
      (row) => withoutTier(row[key]),
      (row) => row,
    ),
    skills: namesOf(
      game.skills.filter((skill) => !skill.piecesPerLevel),
      (skill) => skill[key],
      (skill) => skill.id,
    ),
  };
}

const built = new WeakMap<Game, Partial<Record<GameLanguage, Vocabulary>>>();

export function vocabularyOf(game: Game, language: GameLanguage): Vocabulary {
  const vocabulary = built.get(game)?.[language] ?? buildVocabulary(game, language);
  built.set(game, { ...built.get(game), [language]: vocabulary });
  return vocabulary;
}
