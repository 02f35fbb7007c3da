// From a panel's text to all that it may mean, before the roll tables have their say.
import type { CharmRarity, ForgedCharm } from '../game/types';
import type { CardText, PanelText } from './findPanels';
import { CHARM_WORD } from './labels';
import { ONE_DOT_APART, possibleItems, UNREADABLE } from './names';
import type { Vocabulary } from './vocabulary';

/** How well the frame shows a panel. */
type View = { cardsInView: number; isSmall: boolean };

export type CardEvidence = { skillIds: string[]; level: number | null };

export type Evidence = {
  /** The random and forged charms that the name may stand for. */
  names: (CharmRarity | ForgedCharm)[];
  rarity: number | null;
  cards: CardEvidence[];
  /** The place of the next card is out of view, or has text that means nothing. */
  mayHideCard: boolean;
};

/** A forged charm's numeral as it is folded. The vocabulary leaves it out. */
const TIER = /(charm|石)[1v]+$/;

function numberIn(text: string, pattern: RegExp): number | null {
  const digit = pattern.exec(text)?.[1];
  return digit ? Number(digit) : null;
}

// Each takes a field's folded text.
export const levelIn = (text: string) => numberIn(text, /[vy]([1-7])/);
export const rarityIn = (text: string) => numberIn(text, /(?:re|ty)([1-8])$/);
export const skillsIn = (text: string, { skills }: Vocabulary) => possibleItems(skills, text);
export const charmsIn = (text: string, { charms }: Vocabulary) =>
  CHARM_WORD.test(text) ? possibleItems(charms, text.replace(TIER, '$1')) : [];

/** Null for a panel that is not a charm's, shows no skills, or is cut off in a card, where "Guard Up" could read "Guard". */
export function interpret(
  text: PanelText,
  { cardsInView, isSmall }: View,
  vocabulary: Vocabulary,
): Evidence | null {
  if (!CHARM_WORD.test(text.name)) return null;
  const cards = text.cards.map(({ name, level }) => ({
    skillIds: skillsIn(isSmall ? name.replace(ONE_DOT_APART, UNREADABLE) : name, vocabulary),
    level: levelIn(level),
  }));
  const count =
    cards.map(({ skillIds, level }) => skillIds.length > 0 || level !== null).lastIndexOf(true) + 1;
  if (count === 0 || count > cardsInView) return null;
  const next: CardText | undefined = text.cards[count];
  return {
    names: charmsIn(text.name, vocabulary),
    rarity: rarityIn(text.rarity),
    cards: cards.slice(0, count),
    mayHideCard: next !== undefined && (count === cardsInView || next.name.length + next.level.length > 1),
  };
}
