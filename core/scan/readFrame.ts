import type { Game } from '../game/indexGame';
import { findPanels, type Panel } from './findPanels';
import { distance } from './geometry';
import { interpret } from './interpret';
import { CHARM_LEVEL, RARITY } from './layout';
import { project } from './perspective';
import { readSlots } from './readSlots';
import { settle } from './settle';
import type { Frame, FrameReading, GameLanguage, PanelReading } from './types';

/** Frame pixels to a panel unit. ML Kit wants characters 16 px high, and the game's are 13 units. */
const COMFORTABLE_SCALE = 1.25;

const scaleOf = ({ toFrame }: Panel): number =>
  distance(project(toFrame, CHARM_LEVEL), project(toFrame, RARITY)) / distance(CHARM_LEVEL, RARITY);

async function readPanel(
  game: Game,
  frame: Frame,
  panel: Panel,
  language: GameLanguage,
): Promise<PanelReading | null> {
  const evidence = interpret(game, panel.text, language);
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
    tooFar: found.some((panel) => scaleOf(panel) < COMFORTABLE_SCALE),
  };
}
