// Lets the roll tables decide between the meanings that a panel's text leaves open.
// A rarity and its skills' names fix every level, so the levels that were read act as a checksum.
import { skillsProblem } from '../charms/problems';
import { nextSkills, slotPatternsFor } from '../charms/rolls';
import { forgedSpec } from '../charms/traits';
import type { Game } from '../game/indexGame';
import type { ForgedCharm, SkillLevel } from '../game/types';
import type { CardEvidence, Evidence } from './interpret';
import type { PanelReading } from './types';

/** A card that could be more skills than this is as good as unread, and would be slow to try. */
const MOST_MEANINGS = 8;
/** With more names and levels left to the tables, too few remain to catch a misread one. */
const MOST_GAPS = 2;

function isLegible(cards: CardEvidence[]): boolean {
  const gaps = cards.flatMap(({ skillIds, level }) => [skillIds.length > 1, level === null]).filter(Boolean);
  return gaps.length <= MOST_GAPS && cards.every(({ skillIds }) => skillIds.length <= MOST_MEANINGS);
}

const fits = (card: CardEvidence, { skillId, level }: SkillLevel): boolean =>
  card.skillIds.includes(skillId) && (card.level ?? level) === level;

/** Every way in which a roll can begin with these cards. */
const rollBeginnings = (game: Game, rarity: number, cards: CardEvidence[]): SkillLevel[][] =>
  cards.reduce<SkillLevel[][]>(
    (beginnings, card) =>
      beginnings.flatMap((earlier) =>
        nextSkills(game, rarity, earlier)
          .filter((skill) => fits(card, skill))
          .map((skill) => [...earlier, skill]),
      ),
    [[]],
  );

/** A beginning that needs one more skill has no patterns. It stays, as a rival to the others. */
function rolledReadings(game: Game, rarity: number, cards: CardEvidence[]): PanelReading[] {
  return rollBeginnings(game, rarity, cards).map((skills) => ({
    status: 'needsSlots',
    rarity,
    skills,
    patterns: slotPatternsFor(game, rarity, skills),
  }));
}

function forgedReadings(charm: ForgedCharm, cards: CardEvidence[]): PanelReading[] {
  const isShown =
    charm.skills.length === cards.length &&
    charm.skills.every((skill) => cards.some((card) => fits(card, skill)));
  return isShown ? [{ status: 'valid', charm: forgedSpec(charm) }] : [];
}

const readingsOf = (game: Game, names: Evidence['names'], cards: CardEvidence[]): PanelReading[] =>
  names.flatMap((name) =>
    'skills' in name ? forgedReadings(name, cards) : rolledReadings(game, name.rarity, cards),
  );

const lacksSkill = (reading: PanelReading) =>
  reading.status === 'needsSlots' && reading.patterns.length === 0;

const clearSkills = (cards: CardEvidence[]): SkillLevel[] =>
  cards.flatMap(({ skillIds, level }) =>
    skillIds.length === 1 && level ? [{ skillId: skillIds[0], level }] : [],
  );

function reasonToDoubt(game: Game, names: Evidence['names'], cards: CardEvidence[]): string {
  const unclear = cards.findIndex((card) => clearSkills([card]).length === 0);
  if (unclear >= 0) return `Skill ${unclear + 1} could not be read clearly.`;
  const problem =
    names.length === 1 && !('skills' in names[0]) && skillsProblem(game, names[0].rarity, clearSkills(cards));
  return problem || "The charm's name or rarity could not be read clearly.";
}

/** A random charm comes out as `needsSlots` at best, since text cannot tell its slots. */
export function settle(
  game: Game,
  { names: possibleNames, rarity, cards, mayHideCard }: Evidence,
): PanelReading {
  const names = possibleNames.filter((name) => (rarity ?? name.rarity) === name.rarity);
  const flag = (reason: string): PanelReading => ({
    status: 'flagged',
    rarity: names.length === 1 ? names[0].rarity : rarity,
    skills: clearSkills(cards),
    reason,
  });

  const readings = isLegible(cards) ? readingsOf(game, names, cards) : [];
  if (readings.length !== 1 || lacksSkill(readings[0])) return flag(reasonToDoubt(game, names, cards));

  // One digit is too little to choose a skill by, or to rule out a hidden card: the reading must stand without it.
  const isDoubted = (card: CardEvidence) => mayHideCard || card.skillIds.length > 1;
  if (readings[0].status === 'valid' || !cards.some(isDoubted)) return readings[0];
  const withoutDigits = cards.map((card) => (isDoubted(card) ? { ...card, level: null } : card));
  const rivals = readingsOf(game, names, withoutDigits);
  if (rivals.length === 1) return readings[0];
  return flag(
    mayHideCard && rivals.some(lacksSkill)
      ? 'There may be another skill below. Show the whole panel.'
      : reasonToDoubt(game, names, cards),
  );
}
