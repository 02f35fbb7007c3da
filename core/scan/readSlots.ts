// Slots are icons, so they are read from the pixels under the rarity.
import type { SlotPattern } from '../game/types';
import { readUpright } from './cropAround';
import { SLOT_CELLS } from './layout';
import { SLOT_STRIP, slotLevelsIn } from './matchIcon';
import { scaleAt, type Perspective } from './perspective';
import type { Frame } from './types';

/** In frame pixels to a panel unit. Any smaller, and an icon's rims blur away. */
const LEAST_SCALE = 0.75;
/** No more pixels to a unit than the icons need: a phone decodes them in JavaScript. */
const CROP_SCALE = 0.85;

/** The one of the patterns that the slot bar shows, or null when in doubt. */
export async function readSlots(
  frame: Frame,
  toFrame: Perspective,
  patterns: SlotPattern[],
): Promise<SlotPattern | null> {
  if (scaleAt(toFrame, SLOT_CELLS[1]) < LEAST_SCALE) return null;
  const strip = await readUpright(frame, toFrame, SLOT_STRIP, CROP_SCALE);
  if (!strip) return null;
  const shown = slotLevelsIn(strip);
  const isShown = ({ weaponSlots, slots }: SlotPattern) =>
    shown?.every((level, at) => level === ([...weaponSlots, ...slots][at] ?? 0));
  return patterns.find(isShown) ?? null;
}
