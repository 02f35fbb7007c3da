import type { Game } from '../game/indexGame';
import type { CharmRarity, ForgedCharm } from '../game/types';
import { entryFor, type Entry } from './names';
import type { GameLanguage } from './types';

/** The names that a charm panel can show. Skills stand for their ids. */
export type Vocabulary = { charms: Entry<CharmRarity | ForgedCharm>[]; skills: Entry<string>[] };

/** A forged charm's numeral is a row of strokes that engines miscount, so its skill level tells the tier. */
export const withoutTier = (name: string): string => name.replace(/ [IV]+$|[Ⅰ-Ⅴ]$/, '');

function buildVocabulary(game: Game, language: GameLanguage): Vocabulary {
  const key = language === 'ja' ? 'nameJa' : 'name';
  return {
    charms: [...game.charmRarities, ...game.forgedCharms].map((row) => entryFor(row, withoutTier(row[key]))),
    skills: game.skills
      .filter((skill) => !skill.piecesPerLevel)
      .map((skill) => entryFor(skill.id, skill[key])),
  };
}

const built = new WeakMap<Game, Partial<Record<GameLanguage, Vocabulary>>>();

export function vocabularyOf(game: Game, language: GameLanguage): Vocabulary {
  const vocabulary = built.get(game)?.[language] ?? buildVocabulary(game, language);
  built.set(game, { ...built.get(game), [language]: vocabulary });
  return vocabulary;
}
