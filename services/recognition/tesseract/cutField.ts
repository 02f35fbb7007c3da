// Cuts one field out of a panel whose position is known, upright and without the icons beside it.
import { fieldBox, type Place } from '@/core/scan/layout';
import { chain, intoBox, type Perspective } from '@/core/scan/perspective';
import { warp, type Plane } from '@/core/scan/plane';
import type { Box } from '@/core/scan/types';
import { FAINTEST_INK, inkOf, soften } from './ink';

/** Pixels to a panel unit. */
const ZOOM = 3;
/** In pixels: wider than any space inside a name, and than any gap between a character's strokes. */
const GAPS = { across: 13 * ZOOM, down: 2 * ZOOM };
const STROKE_SHARE = 0.4;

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
export function cutField(light: Plane, toFrame: Perspective, place: Place) {
  const field = fieldBox(place);
  const size = { width: Math.round(field.width * ZOOM), height: field.height * ZOOM };
  const toPicture = chain(intoBox(size, field), toFrame);
  const ink = inkOf(warp(light, toPicture, size));
  const box = textBox(ink, place);
  if (!box) return undefined;
  const isNear = (at: number, start: number, size: number) => at >= start - ZOOM && at < start + size + ZOOM;
  const values = ink.values.map((value, at) =>
    isNear(at % ink.width, box.left, box.width) && isNear(Math.floor(at / ink.width), box.top, box.height)
      ? value
      : 0,
  );
  return { ink: { ...ink, values }, box, toPicture };
}
