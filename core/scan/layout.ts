// Where things are on the game's detail panel. The unit is one pixel of a 720p screen, x runs from the
// cards' left edge and y from the middle of the charm's name. A place is the middle of a text's aligned edge.
import type { Point } from './types';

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

export const CARDS = [0, 40, 80].map((down) => ({
  name: left(35, 110.4 + down),
  level: right(128.6 + down),
}));

/** The middle of each slot icon, or of the dash in its place. */
export const SLOT_CELLS: Point[] = [149.7, 176.4, 203.1].map((x) => ({ x, y: 49.6 }));
