import type { Game } from '../game/indexGame';
import type { CharmRarity, ForgedCharm } from '../game/types';
import { groupBy } from '../lists';
import { fold, type Names } from './names';
import type { GameLanguage } from './types';

/** The names that a charm panel can show. Skills stand for their ids. */
export type Vocabulary = { charms: Names<CharmRarity | ForgedCharm>; skills: Names<string> };

/** A forged charm's numeral is a row of strokes that engines miscount, so its skill level tells the tier. */
export const withoutTier = (name: string): string => name.replace(/ [IV]+$|[Ⅰ-Ⅴ]$/, '');

function buildVocabulary(game: Game, language: GameLanguage): Vocabulary {
  const key = language === 'ja' ? 'nameJa' : 'name';
  const skillIds = game.skills.filter((skill) => !skill.piecesPerLevel).map((skill) => skill.id);
  return {
    charms: groupBy([...game.charmRarities, ...game.forgedCharms], (row) => fold(withoutTier(row[key]))),
    skills: groupBy(skillIds, (id) => fold(game.skillById.get(id)![key])),
  };
}

const built = new WeakMap<Game, Partial<Record<GameLanguage, Vocabulary>>>();

export function vocabularyOf(game: Game, language: GameLanguage): Vocabulary {
  const vocabulary = built.get(game)?.[language] ?? buildVocabulary(game, language);
  built.set(game, { ...built.get(game), [language]: vocabulary });
  return vocabulary;
}
