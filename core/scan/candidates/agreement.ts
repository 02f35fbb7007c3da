// A frame caught between two charms can read as a third that really rolls, and so can a misread.
// Neither repeats, so only what a second frame also says is believed.
import { slotPatternsFor } from '../../charms/rolls';
import type { Game } from '../../game/indexGame';
import type { PanelReading } from '../types';
import { readingKey, textKey, textOf } from './candidate';

/** As much of a reading as one of the earlier ones bears out: all of it, all but its slots, or nothing. */
export function agreedPart(game: Game, reading: PanelReading, earlier: PanelReading[]): PanelReading | null {
  const text = textOf(reading);
  if (text.skills.length === 0) return null;
  if (earlier.some((other) => readingKey(other) === readingKey(reading))) return reading;
  if (reading.status === 'flagged') return null;

  const textAgrees = earlier.some(
    (other) => other.status !== 'flagged' && textKey(textOf(other)) === textKey(text),
  );
  if (!textAgrees) return null;
  if (reading.status === 'needsSlots') return reading;
  const { rarity, skills } = reading.charm;
  return { status: 'needsSlots', rarity, skills, patterns: slotPatternsFor(game, rarity, skills) };
}
