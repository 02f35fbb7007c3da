// Finds the runs of text in a picture. Tesseract's own page layout loses short and tilted ones.
import type { Plane } from '@/core/scan/plane';
import type { Box, Point } from '@/core/scan/types';
import { FAINTEST_INK, soften, spread } from './ink';
import type { Cutout } from './readCutout';

/** Touching pixels: a letter, or a part of one. */
type Blob = Box & { points: Point[]; contrast: number };

const TEXT_HEIGHTS = { least: 8, most: 90 };
/** In radians. */
const STEEPEST = 0.3;
const MOST_BLOBS = 2500;
const MOST_RUNS = 80;

/** The box around the pixels, in axes turned by `angle`. */
function turnedBox(points: Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function findBlobs(ink: Plane): Blob[] {
  const soft = soften(ink);
  const peaks = spread(soft, 7).values;
  const strokes = soft.values;
  for (let at = 0; at < strokes.length; at++)
    if (strokes[at] <= FAINTEST_INK || strokes[at] <= 0.55 * peaks[at]) strokes[at] = 0;
  const blobs: Blob[] = [];
  for (let seed = 0; seed < strokes.length; seed++) {
    if (!strokes[seed]) continue;
    const points: Point[] = [];
    let contrast = 0;
    for (const waiting = [seed]; waiting.length > 0;) {
      const at = waiting.pop()!;
      if (!strokes[at]) continue;
      contrast = Math.max(contrast, strokes[at]);
      strokes[at] = 0;
      points.push({ x: at % ink.width, y: Math.floor(at / ink.width) });
      waiting.push(at - 1, at + 1, at - ink.width, at + ink.width);
    }
    blobs.push({ ...turnedBox(points, 0), points, contrast });
  }
  return blobs;
}

const mayBeText = ({ width, height, points }: Blob): boolean =>
  points.length > Math.max(4, 0.12 * width * height) && width < 8 * height && height < TEXT_HEIGHTS.most;

function areNeighbours(a: Blob, b: Blob): boolean {
  const overlap = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  if (overlap <= 0) return false;
  const gap = Math.max(a.left, b.left) - Math.min(a.left + a.width, b.left + b.width);
  const low = Math.min(a.height, b.height);
  const high = Math.max(a.height, b.height);
  return (
    overlap > 0.6 * low &&
    gap < (high < 1.8 * low ? 0.9 : 0.3) * high &&
    Math.min(a.contrast, b.contrast) > 0.55 * Math.max(a.contrast, b.contrast)
  );
}

function groupNeighbours(blobs: Blob[]): Blob[][] {
  const unplaced = new Set(blobs);
  const groups: Blob[][] = [];
  for (const seed of unplaced) {
    const group = [seed];
    unplaced.delete(seed);
    for (const member of group) {
      for (const other of unplaced)
        if (areNeighbours(member, other) && unplaced.delete(other)) group.push(other);
    }
    groups.push(group);
  }
  return groups;
}

/** The angle at which the pixels pile up most sharply into rows. */
function slantOf(points: Point[], { left, top, width, height }: Box): number {
  let best = { angle: 0, sharpness: 0 };
  for (let angle = -STEEPEST; angle <= STEEPEST; angle += 0.01) {
    const rows = new Float32Array(height + width + 2);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    for (const { x, y } of points) {
      const down = (y - top) * cos - (x - left) * sin + width / 2;
      const row = Math.floor(down);
      rows[row] += 1 - (down - row);
      rows[row + 1] += down - row;
    }
    const sharpness = rows.reduce((total, count) => total + count * count, 0);
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
}

/** Nothing for a group that is not the shape of a run. */
function runOf(group: Blob[]): (Cutout & { contrast: number }) | [] {
  const points = group.flatMap((blob) => blob.points);
  const upright = turnedBox(points, 0);
  if (upright.height < TEXT_HEIGHTS.least || upright.width < upright.height) return [];
  const angle = slantOf(points, upright);
  const box = turnedBox(points, angle);
  if (box.height < TEXT_HEIGHTS.least || box.width <= 1.5 * box.height || box.width >= 12 * box.height)
    return [];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const contrast = Math.max(...group.map((blob) => blob.contrast));
  return { box, toPicture: [cos, -sin, 0, sin, cos, 0, 0, 0, 1], contrast };
}

const strongest = <Item>(items: Item[], strength: (item: Item) => number, count: number): Item[] =>
  items.sort((a, b) => strength(b) - strength(a)).slice(0, count);

/** The likeliest runs, few enough that a busy picture cannot stall the scan. */
export function findRuns(ink: Plane): Cutout[] {
  const blobs = strongest(findBlobs(ink).filter(mayBeText), (blob) => blob.contrast, MOST_BLOBS);
  const runs = groupNeighbours(blobs).flatMap(runOf);
  return strongest(runs, ({ contrast }) => contrast, MOST_RUNS).filter(
    ({ contrast }) => contrast > 0.3 * runs[0].contrast,
  );
}
