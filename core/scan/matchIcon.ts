// Tells which drawing a cell of the slot bar looks like, whatever its brightness and contrast.
import { sum } from '../lists';
import { SLOT_CELLS } from './layout';
import type { Plane } from './plane';
import { BADGE, ICON_HEIGHT, ICON_SHADES, ICON_WIDTH, SLOT_ICONS } from './slotIcons';
import type { Box, Point } from './types';

/** The part of the panel that holds the three cells, with room to search. */
export const SLOT_STRIP: Box = { left: 131, top: 37, width: 91, height: 26 };

/** How far the first cell may be from where the text puts it, and each next from where the last puts it. */
const FIRST_REACH = { x: 6, y: 4 };
const NEXT_REACH = { x: 2, y: 2 };
/** The right drawing scores about 0.9, and the nearest wrong one up to 0.7. */
const LEAST_LIKENESS = 0.75;
const LEAST_LEAD = 0.1;
/** A coarse fit this poor is not worth refining. */
const HOPELESS = 0.4;

/** Shades with a mean of 0, their length as a vector, and where each lies in the strip from the drawing's top left. */
type Template = { offsets: number[]; shades: number[]; length: number };

/** The badges are left out, this cell's and its neighbour's: they are alike on all levels and outshine the rest. */
const isBadge = (x: number, y: number) => (x < 0 || x >= BADGE.left - 1) && y <= BADGE.top + BADGE.height;

/** The part of a drawing that is compared: every other pixel, as on a chessboard, of every `step`th row. */
function offsetsAt(step: number): number[] {
  const offsets: number[] = [];
  for (let y = step - 1; y < ICON_HEIGHT; y += step) {
    for (let x = -1 - (y % 2); x < ICON_WIDTH + 2; x += 2)
      if (!isBadge(x, y)) offsets.push(y * SLOT_STRIP.width + x);
  }
  return offsets;
}

/** Where a drawing goes on an empty strip, clear of the edges. */
const DRAWN_AT = 4 * SLOT_STRIP.width + 4;

/** An empty strip with the drawing on it. The bar's own shade is 0. */
function stripWith(drawing: string[]): Int16Array {
  const strip = new Int16Array(SLOT_STRIP.width * SLOT_STRIP.height);
  drawing.forEach((row, y) => {
    const start = DRAWN_AT + y * SLOT_STRIP.width;
    for (let x = 0; x < ICON_WIDTH; x++) strip[start + x] = ICON_SHADES[row[x]] - ICON_SHADES[' '];
  });
  return strip;
}

function templateOf(drawn: Int16Array, offsets: number[]): Template {
  const { width } = SLOT_STRIP;
  const blurred = offsets.map((offset) => {
    const at = DRAWN_AT + offset;
    return 2 * drawn[at] + drawn[at - 1] + drawn[at + 1] + drawn[at - width] + drawn[at + width];
  });
  const mean = sum(blurred) / blurred.length;
  const centred = blurred.map((value) => value - mean);
  return { offsets, shades: centred, length: Math.hypot(...centred) };
}

function drawTemplates() {
  const [coarse, fine] = [2, 1].map(offsetsAt);
  return SLOT_ICONS.map(stripWith).map((drawn) => ({
    coarse: templateOf(drawn, coarse),
    fine: templateOf(drawn, fine),
  }));
}

let templates: ReturnType<typeof drawTemplates> | undefined;

/** Normalised cross-correlation, from -1 to 1. */
function likeness({ values }: Plane, { offsets, shades, length }: Template, origin: number): number {
  const count = offsets.length;
  let total = 0;
  let squares = 0;
  let product = 0;
  for (let at = 0; at < count; at++) {
    const value = values[origin + offsets[at]];
    total += value;
    squares += value * value;
    product += value * shades[at];
  }
  return product / length / Math.sqrt(squares - (total * total) / count + count);
}

function bestFit(strip: Plane, template: Template, around: number, reach: Point, step: number) {
  let best = { origin: around, score: -1 };
  for (let y = -reach.y; y <= reach.y; y += step) {
    for (let x = -reach.x; x <= reach.x; x += step) {
      const origin = around + y * strip.width + x;
      const score = likeness(strip, template, origin);
      if (score > best.score) best = { origin, score };
    }
  }
  return best;
}

/** Each drawing's best fit near a place in the strip, the likeliest first. */
function fitDrawings(strip: Plane, around: number, reach: Point) {
  templates ??= drawTemplates();
  return templates
    .map(({ coarse, fine }, level) => {
      const rough = bestFit(strip, coarse, around, reach, 2);
      return {
        level,
        ...(rough.score < HOPELESS ? rough : bestFit(strip, fine, rough.origin, { x: 1, y: 1 }, 1)),
      };
    })
    .sort((a, b) => b.score - a.score);
}

/** The slot level in each cell, 0 for a dash. Null unless one drawing is clearly the best in every cell. */
export function slotLevelsIn(strip: Plane): number[] | null {
  const levels: number[] = [];
  let shift = 0;
  for (const cell of SLOT_CELLS) {
    const top = Math.round(cell.y - ICON_HEIGHT / 2 - SLOT_STRIP.top);
    const expected = top * strip.width + Math.round(cell.x - ICON_WIDTH / 2 - SLOT_STRIP.left);
    const [best, second] = fitDrawings(
      strip,
      expected + shift,
      levels.length === 0 ? FIRST_REACH : NEXT_REACH,
    );
    if (!(best.score >= LEAST_LIKENESS && best.score - second.score >= LEAST_LEAD)) return null;
    levels.push(best.level);
    shift = best.origin - expected;
  }
  return levels;
}
