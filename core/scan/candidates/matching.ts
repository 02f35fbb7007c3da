// Whether two readings are of one charm. `nearby` says that both come from one spell of looking at it.
import { sameSkillLevel } from '../../game/skills';
import type { PanelReading } from '../types';
import { readingKey, shownReading, textKey, textOf, type Candidate, type PanelText } from './candidate';

const STATUS_ORDER = ['flagged', 'needsSlots', 'valid'];

function saysMore(a: PanelReading, b: PanelReading): boolean {
  const step = STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status);
  return step === 0 && a.status === 'flagged' ? a.skills.length > textOf(b).skills.length : step > 0;
}

/** Allows one misread. Many charms share one skill, so that is enough only for readings close in time. */
function resembles(flagged: PanelText, fuller: PanelText, nearby: boolean): boolean {
  const { rarity, skills } = flagged;
  const exact = skills.filter((skill) => fuller.skills.some((other) => sameSkillLevel(skill, other))).length;
  const named = skills.filter(({ skillId }) =>
    fuller.skills.some((other) => other.skillId === skillId),
  ).length;
  const rarityDiffers = rarity !== null && fuller.rarity !== null && rarity !== fuller.rarity;
  const misreads = skills.length - exact + Number(rarityDiffers);
  const strangers = skills.length - named;
  return exact > 0 && misreads <= 1 && named - strangers >= (nearby ? 1 : 2);
}

function explains(fuller: PanelReading, lesser: PanelReading, nearby: boolean): boolean {
  if (saysMore(lesser, fuller)) return false;
  if (lesser.status === 'valid') return readingKey(lesser) === readingKey(fuller);
  if (textKey(lesser) === textKey(textOf(fuller))) return true;
  return lesser.status === 'flagged' && resembles(lesser, textOf(fuller), nearby);
}

/** The reading adds nothing to this row. An edited row still answers for what was read. */
export const alreadyHolds = (row: Candidate, reading: PanelReading, nearby: boolean): boolean =>
  explains(row.reading, reading, nearby) || explains(shownReading(row), reading, nearby);

export const isRepairedBy = (row: Candidate, reading: PanelReading, nearby: boolean): boolean =>
  !row.edited && saysMore(reading, row.reading) && explains(reading, row.reading, nearby);
