// The game's text is light and thin, on any background and under glare. This lifts it off the rest.
import type { Plane } from '@/core/scan/plane';

/** Less contrast than this, out of 255, is noise or ornament. */
export const FAINTEST_INK = 22;
/** In pixels. Anything over twice as wide as this, both ways, is background. */
const STROKE_REACH = 15;

/** Without a branch, which a noisy picture would make the processor guess wrong half the time. */
const greater = (a: number, b: number): number => a - ((a - b) & ((a - b) >> 31));

/** From `start` up to `end`, each value becomes the greatest of itself and those `step` before and after it. */
function widen(values: Int16Array, start: number, end: number, step: number): void {
  for (let at = start; at < end - step; at++) values[at] = greater(values[at], values[at + step]);
  for (let at = end - 1; at >= start + step; at--) values[at] = greater(values[at], values[at - step]);
}

/** The greatest value within reach of each pixel, or with a sign of -1 the least, to a whole number. */
export function spread({ width, height, values }: Plane, reach: number, sign: 1 | -1 = 1): Plane {
  const whole = new Int16Array(values.length);
  for (let at = 0; at < whole.length; at++) whole[at] = sign * (values[at] + 0.5);
  // Each step doubles the reach, along the rows and then down the columns.
  for (let step = 1; step <= reach; step *= 2) {
    for (let start = 0; start < whole.length; start += width) widen(whole, start, start + width, step);
    widen(whole, 0, whole.length, step * width);
  }
  const spreadOut = new Float32Array(whole.length);
  for (let at = 0; at < whole.length; at++) spreadOut[at] = sign * whole[at];
  return { width, height, values: spreadOut };
}

export function soften({ width, height, values }: Plane): Plane {
  const across = values.slice();
  for (let start = 0; start < values.length; start += width) {
    for (let at = start + 1; at < start + width - 1; at++)
      across[at] = (values[at - 1] + 2 * values[at] + values[at + 1]) / 4;
  }
  const soft = across.slice();
  for (let at = width; at < soft.length - width; at++)
    soft[at] = (across[at - width] + 2 * across[at] + across[at + width]) / 4;
  return { width, height, values: soft };
}

/** How much brighter each pixel is than its background. */
export function inkOf(light: Plane): Plane {
  const ink = spread(spread(soften(light), STROKE_REACH, -1), STROKE_REACH);
  for (let at = 0; at < ink.values.length; at++) ink.values[at] = light.values[at] - ink.values[at];
  return ink;
}
