// Lets the roll tables decide between the meanings that a panel's text leaves open.
import { nextSkills, slotPatternsFor } from '../charms/rolls';
import { forgedSpec } from '../charms/traits';
import type { Game } from '../game/indexGame';
import type { ForgedCharm, SkillLevel } from '../game/types';
import type { CardEvidence, Evidence } from './interpret';
import type { PanelReading } from './types';

const fits = (card: CardEvidence, { skillId, level }: SkillLevel): boolean =>
  card.skillIds.includes(skillId) && (card.level ?? level) === level;

/** The ways in which a roll can begin with these cards. Two are enough to show a doubt, so a few are kept. */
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

const forgedFits = (charm: ForgedCharm, cards: CardEvidence[]): boolean =>
  charm.skills.length === cards.length &&
  cards.every((card) => charm.skills.some((skill) => fits(card, skill)));

function flag({ names, rarity, cards }: Evidence, reason: string): PanelReading {
  const skills = cards.flatMap(({ skillIds, level }) =>
    skillIds.length === 1 && level ? [{ skillId: skillIds[0], level }] : [],
  );
  return { status: 'flagged', rarity: names.length === 1 ? names[0].rarity : rarity, skills, reason };
}

/** A random charm comes out as `needsSlots`, since text cannot tell its slots. */
export function settle(game: Game, evidence: Evidence): PanelReading {
  const { cards } = evidence;
  const names = evidence.names.filter(({ rarity }) => (evidence.rarity ?? rarity) === rarity);
  if (names.length === 0) return flag(evidence, 'The rarity was unclear');
  if (cards.length === 0) return flag(evidence, 'No skill could be read');

  const readings = names.flatMap((name): PanelReading[] => {
    if ('skills' in name)
      return forgedFits(name, cards) ? [{ status: 'valid', charm: forgedSpec(name) }] : [];
    const { rarity } = name;
    return rollBeginnings(game, rarity, cards).map((skills) => {
      const patterns = slotPatternsFor(game, rarity, skills);
      return patterns.length > 0
        ? { status: 'needsSlots', rarity, skills, patterns }
        : flag(evidence, 'A skill is missing');
    });
  });
  return readings.length === 1 ? readings[0] : flag(evidence, 'Unclear');
}
