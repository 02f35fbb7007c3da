// The game's text is light and thin, on any background and under glare. This lifts it off the rest.
import { luma, planeOf, type Plane } from '@/core/scan/plane';
import type { Pixels } from '@/core/scan/types';

/** Wider than any stroke of the text, in pixels either side. */
const STROKE_REACH = 7;
const FAINTEST_INK = 22;

/** Filters the rows and turns them into columns, so that two passes filter both ways. */
function sweep({ width, height, values }: Plane, filter: (row: Float32Array) => void): Plane {
  const turned = new Float32Array(values.length);
  const row = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    row.set(values.subarray(y * width, (y + 1) * width));
    filter(row);
    for (let x = 0; x < width; x++) turned[x * height + y] = row[x];
  }
  return { width: height, height: width, values: turned };
}

const bothWays = (plane: Plane, filter: (row: Float32Array) => void) => sweep(sweep(plane, filter), filter);

/** The least or the greatest value within reach of each pixel. Each step doubles the reach. */
const spread = (plane: Plane, reach: number, sign: 1 | -1): Plane =>
  bothWays(plane, (row) => {
    for (let step = 1; step <= reach; step *= 2) {
      for (let x = 0; x + step < row.length; x++)
        row[x] = sign * Math.max(sign * row[x], sign * row[x + step]);
      for (let x = row.length - 1; x >= step; x--)
        row[x] = sign * Math.max(sign * row[x], sign * row[x - step]);
    }
  });

const soften = (plane: Plane): Plane =>
  bothWays(plane, (row) => {
    for (let x = 1, before = row[0]; x + 1 < row.length; x++) {
      const here = row[x];
      row[x] = (before + 2 * here + row[x + 1]) / 4;
      before = here;
    }
  });

/** How much brighter each pixel is than its background, and which pixels are bright enough to be strokes. */
export function findInk(picture: Pixels): { ink: Plane; strokes: Uint8Array } {
  // The brightest channel counts too, or dark blue text would vanish.
  const light = planeOf(picture, (r, g, b) => (luma(r, g, b) + Math.max(r, g, b)) / 2);
  const soft = soften(light);
  const background = spread(spread(soft, STROKE_REACH, -1), STROKE_REACH, 1).values;
  const above = (plane: Plane) => ({
    ...plane,
    values: plane.values.map((value, at) => value - background[at]),
  });
  const softInk = above(soft);
  const peaks = spread(softInk, STROKE_REACH, 1).values;
  const strokes = new Uint8Array(peaks.length).map((_, at) =>
    Number(softInk.values[at] > Math.max(FAINTEST_INK, 0.55 * peaks[at])),
  );
  return { ink: above(light), strokes };
}
