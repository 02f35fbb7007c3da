import type { SlotPattern } from './types';

export const MAX_SLOTS = 3;
export const MAX_SLOT_LEVEL = 3;

export const highToLow = (slots: readonly number[]): number[] => [...slots].sort((a, b) => b - a);

/** Whether every wanted slot is met by its own slot at least as large. */
export function slotsCover(slots: readonly number[], wanted: readonly number[]): boolean {
  const offered = highToLow(slots);
  return highToLow(wanted).every((level, index) => (offered[index] ?? 0) >= level);
}

export const patternKey = ({ slots, weaponSlots }: SlotPattern): string =>
  `${highToLow(slots)}|${highToLow(weaponSlots)}`;

/** Slots in words, for messages and screen readers: "weapon 1, armor 2-1". */
export function describeSlots({ slots, weaponSlots }: SlotPattern): string {
  const kinds = [
    weaponSlots.length > 0 && `weapon ${highToLow(weaponSlots).join('-')}`,
    slots.length > 0 && `armor ${highToLow(slots).join('-')}`,
  ];
  return kinds.filter(Boolean).join(', ') || 'none';
}
