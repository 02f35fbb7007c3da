// Cuts one field out of a panel whose position is known, upright and without the icons beside it.
import { boxAround, cornersOf } from '@/core/scan/geometry';
import { CARDS, CHARM_LEVEL, CHARM_NAME, fieldBox, type Place } from '@/core/scan/layout';
import { chain, intoBox, type Perspective } from '@/core/scan/perspective';
import { warp, type Plane } from '@/core/scan/plane';
import type { Box } from '@/core/scan/types';
import { FAINTEST_INK, inkOf, soften } from './ink';

/** Pixels to a panel unit. */
export const ZOOM = 3;
/** In pixels: wider than any space inside a name, and than any gap between a character's strokes. */
const GAPS = { across: 13 * ZOOM, down: 2 * ZOOM };
const STROKE_SHARE = 0.4;

export const AROUND_FIELDS = boxAround(
  [CHARM_NAME, CHARM_LEVEL, CARDS[2].level].map(fieldBox).flatMap(cornersOf),
);

/** The stretch of marked positions that is nearest to `from`, ending at gaps wider than `gap`. */
function stretchNear(marked: boolean[], from: number, gap: number): [number, number] | undefined {
  const stretches: [number, number][] = [];
  marked.forEach((isMarked, at) => {
    const last = stretches.at(-1);
    if (isMarked && last && at - last[1] <= gap) last[1] = at + 1;
    else if (isMarked) stretches.push([at, at + 1]);
  });
  return stretches.find(([start, end]) => start - gap <= from && from <= end + gap);
}

function textBox(ink: Plane, { align }: Place): (Box & { contrast: number }) | undefined {
  const { width, height, values } = soften(ink);
  const peaks = (count: number, box: Box, indexOf: (x: number, y: number) => number) => {
    const found = Array<number>(count).fill(0);
    for (let y = box.top; y < box.top + box.height; y++) {
      for (let x = box.left; x < box.left + box.width; x++) {
        found[indexOf(x, y)] = Math.max(found[indexOf(x, y)], values[y * width + x]);
      }
    }
    return found;
  };
  const columns = peaks(width, { left: 0, top: height / 4, width, height: height / 2 }, (x) => x);
  const nearEdge = align === 'left' ? columns.slice(0, 25 * ZOOM) : columns.slice(-25 * ZOOM);
  const peak = Math.max(...nearEdge);
  if (peak < FAINTEST_INK) return undefined;
  const isStroke = (value: number) => value > STROKE_SHARE * peak;
  const across = stretchNear(columns.map(isStroke), align === 'left' ? 0 : width, GAPS.across);
  if (!across) return undefined;
  const band = { left: across[0], top: 0, width: across[1] - across[0], height };
  const down = stretchNear(peaks(height, band, (_, y) => y).map(isStroke), height / 2, GAPS.down);
  return down && down[1] - down[0] > 6 * ZOOM
    ? { ...band, top: down[0], height: down[1] - down[0], contrast: peak }
    : undefined;
}

/** The field's ink and the box of its text, or nothing if it is blank. */
export function cutField(light: Plane, toLight: Perspective, place: Place) {
  const field = fieldBox(place);
  const size = { width: Math.round(field.width * ZOOM), height: field.height * ZOOM };
  const toPanel = intoBox(size, field);
  const ink = inkOf(warp(light, chain(toPanel, toLight), size));
  const box = textBox(ink, place);
  if (!box) return undefined;
  // All but the text and a unit around it is wiped.
  const values = new Float32Array(ink.values.length);
  const [left, right] = [Math.max(0, box.left - ZOOM), Math.min(ink.width, box.left + box.width + ZOOM)];
  for (let y = Math.max(0, box.top - ZOOM); y < Math.min(ink.height, box.top + box.height + ZOOM); y++)
    values.set(ink.values.subarray(y * ink.width + left, y * ink.width + right), y * ink.width + left);
  return { ink: { ...ink, values }, box, toPanel };
}
