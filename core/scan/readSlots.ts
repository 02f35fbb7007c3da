// Slots are icons, so they are read from the pixels under the rarity.
import type { SlotPattern } from '../game/types';
import { boxAround, cornersOf } from './geometry';
import { SLOT_CELLS } from './layout';
import { SLOT_STRIP, slotLevelsIn } from './matchIcon';
import { chain, intoBox, invert, project, scaleAt, type Perspective } from './perspective';
import { luma, planeOf, warp, type Plane } from './plane';
import type { Frame } from './types';

/** In frame pixels to a panel unit. Any smaller, and an icon's rims blur away. */
const LEAST_SCALE = 0.75;
/** No more pixels to a unit than the icons need: a phone decodes them in JavaScript. */
const CROP_SCALE = 0.85;

/** The slot bar, upright, at one pixel to a panel unit. Null if it is too small or out of view. */
async function readStrip(frame: Frame, toFrame: Perspective): Promise<Plane | null> {
  const scale = scaleAt(toFrame, SLOT_CELLS[1]);
  const corners = cornersOf(SLOT_STRIP).map((corner) => project(toFrame, corner));
  const region = boxAround(
    corners.map(({ x, y }) => ({
      x: Math.max(0, Math.min(x, frame.width)),
      y: Math.max(0, Math.min(y, frame.height)),
    })),
  );
  if (!(scale >= LEAST_SCALE && Math.min(region.width, region.height) > (scale * SLOT_STRIP.height) / 2))
    return null;

  const crop = await frame.readPixels(region, Math.round((region.width * CROP_SCALE) / scale));
  const toCrop = chain(intoBox(SLOT_STRIP, SLOT_STRIP), toFrame, invert(intoBox(crop, region)));
  return warp(planeOf(crop, luma), toCrop, SLOT_STRIP);
}

/** The one of the patterns that the slot bar shows, or null when in doubt. */
export async function readSlots(
  frame: Frame,
  toFrame: Perspective,
  patterns: SlotPattern[],
): Promise<SlotPattern | null> {
  const strip = await readStrip(frame, toFrame);
  if (!strip) return null;
  const shown = slotLevelsIn(strip);
  const isShown = ({ weaponSlots, slots }: SlotPattern) =>
    shown?.every((level, at) => level === ([...weaponSlots, ...slots][at] ?? 0));
  return patterns.find(isShown) ?? null;
}
