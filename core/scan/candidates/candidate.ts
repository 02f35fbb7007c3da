import { charmKey, type CharmSpec } from '../../charms/traits';
import type { SkillLevel } from '../../game/types';
import type { PanelReading } from '../types';

/** One row of the scan. Frames write only `reading`, and the player only `edited` and `ticked`. */
export type Candidate = { id: number; reading: PanelReading; edited?: CharmSpec; ticked?: boolean };

/** What a panel's text says, which is all but the slots. */
export type PanelText = { rarity: number | null; skills: SkillLevel[]; forgedId?: string };

export const textOf = (reading: PanelReading): PanelText =>
  reading.status === 'valid' ? reading.charm : reading;

export const textKey = ({ rarity, skills, forgedId }: PanelText): string =>
  forgedId ?? charmKey({ rarity: rarity ?? 0, skills, slots: [], weaponSlots: [] });

export const readingKey = (reading: PanelReading): string =>
  `${reading.status} ${reading.status === 'valid' ? charmKey(reading.charm) : textKey(reading)}`;

/** What a row stands for: the player's edit, or else what was read. */
export const shownReading = ({ reading, edited }: Candidate): PanelReading =>
  edited ? { status: 'valid', charm: edited } : reading;

/** As much of a row as the charm editor can start from. */
export function knownPart(candidate: Candidate): Partial<CharmSpec> {
  const reading = shownReading(candidate);
  if (reading.status === 'valid') return reading.charm;
  return { rarity: reading.rarity ?? undefined, skills: reading.skills };
}
