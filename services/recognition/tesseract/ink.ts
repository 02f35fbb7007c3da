// The game's text is light and thin, on any background and under glare. This lifts it off the rest.
import type { Plane } from '@/core/scan/plane';

/** Less contrast than this, out of 255, is noise or ornament. */
export const FAINTEST_INK = 22;
/** In pixels. Anything over twice as wide as this, both ways, is background. */
const STROKE_REACH = 15;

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

/** The greatest value within reach of each pixel, or with a sign of -1 the least. Each step doubles the reach. */
export const spread = (plane: Plane, reach: number, sign: 1 | -1 = 1): Plane =>
  bothWays(plane, (row) => {
    for (let step = 1; step <= reach; step *= 2) {
      for (let x = 0; x + step < row.length; x++)
        row[x] = sign * Math.max(sign * row[x], sign * row[x + step]);
      for (let x = row.length - 1; x >= step; x--)
        row[x] = sign * Math.max(sign * row[x], sign * row[x - step]);
    }
  });

export const soften = (plane: Plane): Plane =>
  bothWays(plane, (row) => {
    for (let x = 1, before = row[0]; x + 1 < row.length; x++) {
      const here = row[x];
      row[x] = (before + 2 * here + row[x + 1]) / 4;
      before = here;
    }
  });

/** How much brighter each pixel is than its background. */
export function inkOf(light: Plane): Plane {
  const background = spread(spread(soften(light), STROKE_REACH, -1), STROKE_REACH).values;
  return { ...light, values: light.values.map((value, at) => value - background[at]) };
}
