// "Guard" may be all that glare or the engine has left of "Guard Up". Only the pixels after it can tell.
import { sum } from '../lists';
import { readUpright } from './cropAround';
import type { CardText } from './findPanels';
import type { Place } from './layout';
import type { Perspective } from './perspective';
import type { Frame, GameLanguage } from './types';

/** In panel units. An engine's box may take in more than it read, so a name's end is never taken to be beyond these. */
const WIDEST_CHARACTER = { en: 8.6, ja: 14.5 };
/** The space that must be blank, in panel units from the name's end. */
const AFTER = { from: 4, to: 18 };
const BAND_HEIGHT = 10;
const ZOOM = 0.6;
/** Of the way from the card's own shade to that of the name's strokes. */
const BRIGHTEST_BLANK = 0.5;

/** Whether the card is blank after its name, with neither more text nor glare that could hide some. */
export async function isBlankAfterName(
  frame: Frame,
  toFrame: Perspective,
  place: Place,
  { name, nameEnd }: CardText,
  language: GameLanguage,
): Promise<boolean> {
  const end = Math.round(Math.max(1, Math.min(nameEnd - place.x, name.length * WIDEST_CHARACTER[language])));
  const part = { left: place.x, top: place.y - BAND_HEIGHT / 2, width: end + AFTER.to, height: BAND_HEIGHT };
  const band = await readUpright(frame, toFrame, part, ZOOM);
  if (!band) return false;
  const columns = Array.from({ length: band.width }, (_, x) => {
    let total = 0;
    for (let at = x; at < band.values.length; at += band.width) total += band.values[at];
    return total;
  });
  const strokes = sum(columns.slice(0, end)) / end;
  const card = Math.min(...columns);
  return Math.max(...columns.slice(end + AFTER.from)) - card < BRIGHTEST_BLANK * (strokes - card);
}
