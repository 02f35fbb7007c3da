import type { Perspective } from './perspective';
import type { Pixels, Size } from './types';

/** One number a pixel, row by row. */
export type Plane = { width: number; height: number; values: Float32Array };

export function planeOf(
  { width, height, data }: Pixels,
  shade: (r: number, g: number, b: number) => number,
): Plane {
  const values = new Float32Array(width * height);
  for (let at = 0; at < values.length; at++)
    values[at] = shade(data[4 * at], data[4 * at + 1], data[4 * at + 2]);
  return { width, height, values };
}

export const luma = (r: number, g: number, b: number): number => 0.3 * r + 0.59 * g + 0.11 * b;

/** A new plane, each pixel taken from where `toSource` puts it. The source's edges repeat outwards. */
export function warp(source: Plane, toSource: Perspective, { width, height }: Size): Plane {
  const [a, b, c, d, e, f, g, h, i] = toSource;
  const { values: from, width: stride } = source;
  const [lastX, lastY] = [source.width - 1.001, source.height - 1.001];
  const values = new Float32Array(width * height);
  for (let v = 0.5, to = 0; v < height; v++) {
    for (let u = 0.5; u < width; u++) {
      const depth = g * u + h * v + i;
      let x = (a * u + b * v + c) / depth - 0.5;
      let y = (d * u + e * v + f) / depth - 0.5;
      if (x > lastX) x = lastX;
      if (y > lastY) y = lastY;
      if (x < 0) x = 0;
      if (y < 0) y = 0;
      const at = (y | 0) * stride + (x | 0);
      const across = x - (x | 0);
      const upper = from[at] + (from[at + 1] - from[at]) * across;
      const lower = from[at + stride] + (from[at + stride + 1] - from[at + stride]) * across;
      values[to++] = upper + (lower - upper) * (y - (y | 0));
    }
  }
  return { width, height, values };
}
