// Where things are on the game's detail panel. The unit is one pixel of a 720p screen, x runs from the
// cards' left edge and y from the middle of the charm's name. A place is the middle of a text's aligned edge.
import type { Box, Point } from './types';

export type Place = Point & { align: 'left' | 'right' };

const left = (x: number, y: number): Place => ({ x, y, align: 'left' });
const right = (y: number): Place => ({ x: 213.5, y, align: 'right' });

export const PANEL_WIDTH = 220;
export const TEXT_HEIGHT = 13;

export const TITLE = left(8, -64);
export const CHARM_NAME = left(26, 0);
export const CHARM_LEVEL = left(3.7, 27.6);
export const RARITY = right(27.6);
export const SLOTS_LABEL = left(23, 49.4);
export const SKILLS_HEADING = left(20.3, 89);

/** Engines often take the icon or ornament before these for their first letter, so their left edges say little. */
export const BESIDE_ARTWORK = [TITLE, SLOTS_LABEL, SKILLS_HEADING];

export const CARDS = [0, 40, 80].map((down) => ({
  name: left(35, 110.4 + down),
  level: right(128.6 + down),
}));

/** The middle of each slot icon, or of the dash in its place. */
export const SLOT_CELLS: Point[] = [149.7, 176.4, 203.1].map((x) => ({ x, y: 49.6 }));

/** The room that the text at a place can take up, clear of the icon before it. */
export function fieldBox({ x, y, align }: Place): Box {
  const [from, to] = align === 'left' ? [x - 4, RARITY.x] : [x - 65, x + 4];
  return { left: from, top: y - 10, width: to - from, height: 20 };
}
