// The texts that every detail panel has. They show where a panel is.
import { distance } from './geometry';
import { joinGlyphs, textOf, type Span } from './glyphs';
import {
  CARDS,
  CHARM_LEVEL,
  CHARM_NAME,
  RARITY,
  SKILLS_HEADING,
  SLOTS_LABEL,
  TITLE,
  type Place,
} from './layout';
import { fold } from './names';
import type { GameLanguage } from './types';

/** A label in the frame, and the places on a panel where it can be. */
export type Label = Span & { places: Place[] };

/** Ends every charm's name, but for a numeral, and no weapon's or armor's. One character may be misread. */
export const CHARM_WORD = /(.harm|c.arm|ch.rm|cha.{1,2}m|charr?n|護石|の護|の.石).{0,3}$/;

const SKILL_NAMES = CARDS.map(({ name }) => name);
const ANY = '?';
const MISREAD_SHARE = 0.25;
/** More than a few panels' worth is not the game, and pairing them all up would stall the scan. */
const MOST_OF_A_KIND = 12;

const KINDS = [
  { en: 'Equipment Info', ja: '装備詳細', places: [TITLE] },
  { en: 'Lv ???', ja: 'Lv ???', places: [CHARM_LEVEL] },
  { en: 'Rarity ?', ja: 'RARE ?', places: [RARITY] },
  { en: 'Slots', ja: 'スロット', places: [SLOTS_LABEL] },
  { en: 'Equipment Skills', ja: '装備スキル', places: [SKILLS_HEADING] },
  // Engines often lose the L of a card's level, and only its right edge matters.
  { en: 'v ?', ja: 'v ?', places: CARDS.map(({ level }) => level) },
];

function occurrences(pattern: string, text: string): number[] {
  const allowed = Math.floor(pattern.split(ANY).join('').length * MISREAD_SHARE);
  const found = [];
  for (let from = 0; from + pattern.length <= text.length; from++) {
    let misread = 0;
    for (let at = 0; at < pattern.length && misread <= allowed; at++) {
      if (pattern[at] !== text[from + at] && pattern[at] !== ANY) misread++;
    }
    if (misread <= allowed) found.push(from);
  }
  return found;
}

const isUnbroken = (glyphs: Span[]): boolean =>
  glyphs.slice(1).every((glyph, at) => distance(glyphs[at].end, glyph.start) < 1.5 * glyph.height);

export function findLabels(glyphs: Span[], language: GameLanguage): Label[] {
  const text = textOf(glyphs);
  return KINDS.flatMap((kind) => {
    const pattern = fold(kind[language]);
    return occurrences(pattern, text)
      .map((from) => glyphs.slice(from, from + pattern.length))
      .filter(isUnbroken)
      .slice(0, MOST_OF_A_KIND)
      .map((run) => ({ ...joinGlyphs(run), places: kind.places }));
  });
}

/** Any line may be a name, and where names start shows the panel's left side. */
export function asName(line: Span[]): Label {
  const span = joinGlyphs(line);
  return { ...span, places: CHARM_WORD.test(span.text) ? [CHARM_NAME] : SKILL_NAMES };
}
