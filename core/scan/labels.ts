// The texts that every detail panel has. They show where a panel is.
import { distance } from './geometry';
import { joinGlyphs, textOf, type Span } from './glyphs';
import { CARDS, CHARM_LEVEL, RARITY, SKILLS_HEADING, SLOTS_LABEL, TITLE, type Place } from './layout';
import { fold } from './names';
import type { GameLanguage } from './types';

/** A label in the frame, and the places on a panel where it can be. */
export type Label = Span & { places: Place[] };

const ANY = '?';
const MISREAD_SHARE = 0.25;
/** More than a few panels' worth is not the game, and pairing them all up would stall the scan. */
const MOST_OF_A_KIND = 12;

const KINDS = [
  { en: 'Equipment Info', ja: '装備詳細', places: [TITLE] },
  { en: 'Lv ?/?', ja: 'Lv ?/?', places: [CHARM_LEVEL] },
  { en: 'Rarity ?', ja: 'RARE ?', places: [RARITY] },
  { en: 'Slots', ja: 'スロット', places: [SLOTS_LABEL] },
  { en: 'Equipment Skills', ja: '装備スキル', places: [SKILLS_HEADING] },
  { en: 'Lv ?', ja: 'Lv ?', places: CARDS.map(({ level }) => level) },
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
