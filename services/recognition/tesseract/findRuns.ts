// Finds the runs of text in a picture. Tesseract's own page layout loses short and tilted ones.
import { boxAround } from '@/core/scan/geometry';
import type { Box, Point } from '@/core/scan/types';

/** An upright box in axes turned by `angle` about the picture's origin. */
export type Run = Box & { angle: number };

type Blob = Box & { outline: Point[] };

const TEXT_HEIGHTS = { least: 8, most: 90 };
const STEEPEST = 0.3;

/** Groups of touching pixels. It clears `strokes` as it goes. */
function findBlobs(strokes: Uint8Array, width: number): Blob[] {
  const blobs: Blob[] = [];
  const steps = [-1, 1, -width, width];
  for (let seed = 0; seed < strokes.length; seed++) {
    if (!strokes[seed]) continue;
    const pixels = [seed];
    strokes[seed] = 0;
    for (const at of pixels) {
      for (const step of steps) {
        if (strokes[at + step]) pixels.push(at + step);
        if (strokes[at + step]) strokes[at + step] = 0;
      }
    }
    if (pixels.length < 5 || pixels.length > 2 * TEXT_HEIGHTS.most ** 2) continue;
    const outline = pixels.map((at) => ({ x: at % width, y: Math.floor(at / width) }));
    const box = boxAround(outline);
    const isRule = box.width > 8 * box.height || pixels.length < 0.12 * box.width * box.height;
    if (!isRule && box.height < TEXT_HEIGHTS.most)
      blobs.push({ ...box, width: box.width + 1, height: box.height + 1, outline });
  }
  return blobs;
}

function areNeighbours(a: Box, b: Box): boolean {
  const gap = Math.max(a.left, b.left) - Math.min(a.left + a.width, b.left + b.width);
  const overlap = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  const [low, high] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  return overlap > 0.6 * low && gap < Math.min(0.9 * high, 1.2 * low + 0.1 * high);
}

function groupNeighbours(blobs: Blob[]): Blob[][] {
  const left = new Set(blobs);
  const groups: Blob[][] = [];
  for (const seed of left) {
    const group = [seed];
    left.delete(seed);
    for (const member of group) {
      for (const other of left) if (areNeighbours(member, other) && left.delete(other)) group.push(other);
    }
    groups.push(group);
  }
  return groups;
}

function runAround(points: Point[], angle: number): Run {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = (x + 0.5) * cos + (y + 0.5) * sin;
    const down = (y + 0.5) * cos - (x + 0.5) * sin;
    left = Math.min(left, along - 0.5);
    right = Math.max(right, along + 0.5);
    top = Math.min(top, down - 0.5);
    bottom = Math.max(bottom, down + 0.5);
  }
  return { left, top, width: right - left, height: bottom - top, angle };
}

/** The angle at which the points pile up most sharply into rows. */
function slantOf(points: Point[]): number {
  const { left, top, width, height } = runAround(points, 0);
  let best = { angle: 0, sharpness: 0 };
  for (let angle = -STEEPEST; angle <= STEEPEST; angle += 0.01) {
    const rows = new Float32Array(Math.ceil(height + width) + 2);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    for (const { x, y } of points) {
      const down = (y - top) * cos - (x - left) * sin + width / 2;
      rows[Math.floor(down)] += 1 - (down % 1);
      rows[Math.floor(down) + 1] += down % 1;
    }
    const sharpness = rows.reduce((total, count) => total + count * count, 0);
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
}

export function findRuns(strokes: Uint8Array, width: number): Run[] {
  return groupNeighbours(findBlobs(strokes, width))
    .map((group) => group.flatMap(({ outline }) => outline))
    .filter((points) => points.length > 30)
    .map((points) => {
      const up = runAround(points, 0);
      return runAround(points, up.width > 1.6 * up.height ? slantOf(points) : 0);
    })
    .filter(
      ({ width, height }) =>
        height >= TEXT_HEIGHTS.least && height < TEXT_HEIGHTS.most && width > 0.7 * height,
    );
}
