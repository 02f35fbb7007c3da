import type { Game } from '../game/indexGame';
import { findPanels, type Panel, type PanelText } from './findPanels';
import { isInside } from './geometry';
import { interpret } from './interpret';
import { CARDS, SKILLS_HEADING } from './layout';
import { isBlankAfterName } from './nameEnds';
import { isAlsoPartOfName, UNREADABLE } from './names';
import { project, scaleAt } from './perspective';
import { readSlots } from './readSlots';
import { settle } from './settle';
import type { Frame, FrameReading, GameLanguage, PanelReading } from './types';
import { vocabularyOf, type Vocabulary } from './vocabulary';

/** In frame pixels to a panel unit. ML Kit wants characters 16 px high, and the game's are 13 units. */
const COMFORTABLE_SCALE = 1.25;

const isSmall = ({ toFrame }: Panel): boolean => scaleAt(toFrame, SKILLS_HEADING) < COMFORTABLE_SCALE;

function countCardsInView({ width, height }: Frame, { toFrame }: Panel): number {
  const view = { left: 0, top: 0, width, height };
  return CARDS.filter(({ name, level }) =>
    [name, level].every((place) => isInside(project(toFrame, place), view)),
  ).length;
}

/** The panel's text, with a mark of doubt on each name that may have been cut short. */
async function checkedText(
  frame: Frame,
  { text, toFrame }: Panel,
  { skills }: Vocabulary,
  language: GameLanguage,
): Promise<PanelText> {
  const cards = [];
  for (const [at, card] of text.cards.entries()) {
    const isWhole =
      !isAlsoPartOfName(skills, card.name) ||
      (await isBlankAfterName(frame, toFrame, CARDS[at].name, card, language));
    cards.push(isWhole ? card : { ...card, name: card.name + UNREADABLE });
  }
  return { ...text, cards };
}

async function readPanel(
  game: Game,
  frame: Frame,
  panel: Panel,
  language: GameLanguage,
): Promise<PanelReading | null> {
  const view = { cardsInView: countCardsInView(frame, panel), isSmall: isSmall(panel) };
  const vocabulary = vocabularyOf(game, language);
  const evidence = interpret(await checkedText(frame, panel, vocabulary, language), view, vocabulary);
  const reading = evidence && settle(game, evidence);
  if (reading?.status !== 'needsSlots') return reading;
  const { rarity, skills, patterns } = reading;
  const pattern = await readSlots(frame, panel.toFrame, patterns);
  return pattern ? { status: 'valid', charm: { rarity, skills, ...pattern } } : reading;
}

/** What each charm panel in a frame says, from left to right. */
export async function readFrame(game: Game, frame: Frame, language: GameLanguage): Promise<FrameReading> {
  const found = findPanels(frame.lines, language);
  const readings = await Promise.all(found.map((panel) => readPanel(game, frame, panel, language)));
  return {
    panels: readings.filter((reading) => reading !== null),
    tooFar: found.some(isSmall),
  };
}
