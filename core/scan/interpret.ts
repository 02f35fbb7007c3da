// From a panel's text to all that it may mean, before the roll tables have their say.
import type { Game } from '../game/indexGame';
import type { CharmRarity, ForgedCharm } from '../game/types';
import type { PanelText } from './findPanels';
import { fold, possibleItems } from './names';
import type { GameLanguage } from './types';
import { vocabularyOf } from './vocabulary';

export type CardEvidence = { skillIds: string[]; level: number | null };

export type Evidence = {
  /** The random and forged charms that the name may stand for. */
  names: (CharmRarity | ForgedCharm)[];
  rarity: number | null;
  cards: CardEvidence[];
};

/** In every charm's name and no weapon's or armor's. One of its characters may be misread. */
const CHARM_WORD = { en: /.harm|c.arm|ch.rm|cha.{1,2}m|char./, ja: /護石|の護|の.石/ };
const FOLDED_TIER = new RegExp(`(charm|石)[${fold('IV')}]+$`);

function numberIn(text: string, pattern: RegExp): number | null {
  const digit = pattern.exec(text)?.[1];
  return digit ? Number(digit) : null;
}

/** Null for a panel that is not a charm's. */
export function interpret(game: Game, text: PanelText, language: GameLanguage): Evidence | null {
  if (!CHARM_WORD[language].test(text.name)) return null;
  const { charms, skills } = vocabularyOf(game, language);
  const cards = text.cards.map(({ name, level }) => ({
    skillIds: possibleItems(skills, name),
    level: numberIn(level, /[vy]([1-7])/),
  }));
  const count =
    cards.map(({ skillIds, level }) => skillIds.length > 0 || level !== null).lastIndexOf(true) + 1;
  return {
    names: possibleItems(charms, text.name.replace(FOLDED_TIER, '$1')),
    rarity: numberIn(text.rarity, /(?:re|ty)([1-8])$/),
    cards: cards.slice(0, count),
  };
}
