import { boxAround, cornersOf } from './geometry';
import { chain, intoBox, invert, project, scaleAt, type Perspective } from './perspective';
import { luma, planeOf, warp, type Plane } from './plane';
import type { Box, Frame, Pixels } from './types';

/** Pixels of the frame, and the way from the panel's units to them. */
type Crop = { pixels: Pixels; toCrop: Perspective };

/** What the frame shows of a part of a panel, at no more than `zoom` pixels to a unit. Null if it is out of view. */
export async function cropAround(
  frame: Omit<Frame, 'lines'>,
  toFrame: Perspective,
  part: Box,
  zoom: number,
): Promise<Crop | null> {
  const scale = scaleAt(toFrame, { x: part.left + part.width / 2, y: part.top + part.height / 2 });
  const region = boxAround(
    cornersOf(part)
      .map((corner) => project(toFrame, corner))
      .map(({ x, y }) => ({
        x: Math.max(0, Math.min(x, frame.width)),
        y: Math.max(0, Math.min(y, frame.height)),
      })),
  );
  const leastSide = Math.max(2, (scale * Math.min(part.width, part.height)) / 2);
  if (!(Math.min(region.width, region.height) > leastSide)) return null;
  const pixels = await frame.readPixels(region, Math.round(region.width * Math.min(1, zoom / scale)));
  return { pixels, toCrop: chain(toFrame, invert(intoBox(pixels, region))) };
}

/** The part's brightness, upright, at one pixel to a unit. */
export async function readUpright(
  frame: Frame,
  toFrame: Perspective,
  part: Box,
  zoom: number,
): Promise<Plane | null> {
  const crop = await cropAround(frame, toFrame, part, zoom);
  return crop && warp(planeOf(crop.pixels, luma), chain(intoBox(part, part), crop.toCrop), part);
}
