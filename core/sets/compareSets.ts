import type { Game } from '../game/indexGame';
import { levelIn, skillLabel } from '../game/skills';
import { ARMOR_PARTS, ELEMENTS, type SlotPattern } from '../game/types';
import { sum } from '../lists';
import type { ArmorSet } from './armorSet';
import { ELEMENT_LABELS } from './gearLabels';
import type { SearchQuery } from './query';
import { decorationCountLabel, pieceName, resistances, wornCharmName } from './setLayout';
import { activeSkills } from './setSkills';

/** `text` is null where a set has nothing to put in a row. */
export type ComparedCell = { text: string | null; better?: boolean; slots?: SlotPattern };
export type ComparedSection = {
  title: string;
  /** Each row has one cell for each set. */
  rows: ComparedCell[][];
  /** The figure that sets are ranked by first. */
  headline?: boolean;
  /** In a long section, what all sets have alike, so that the rows show only where they differ. */
  shared?: string[];
};

export const cellsDiffer = (row: ComparedCell[]): boolean => row.some(({ text }) => text !== row[0].text);

const differences = (rows: ComparedCell[][]) => ({
  rows: rows.filter(cellsDiffer),
  shared: rows.filter((row) => !cellsDiffer(row)).flatMap(([{ text }]) => text ?? []),
});

/** The highest value is marked, unless all are equal. */
function rankedRow(values: number[], textOf: (value: number) => string | null): ComparedCell[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  return values.map((value) => ({ text: textOf(value), better: value === highest && highest > lowest }));
}

function openSlotsRow(sets: readonly ArmorSet[]): ComparedCell[] {
  const totals = sets.map((set) => sum(set.openSlots) + sum(set.openWeaponSlots));
  return rankedRow(totals, (total) => `${total} ${total === 1 ? 'level' : 'levels'}`).map((cell, at) => ({
    ...cell,
    slots: { slots: sets[at].openSlots, weaponSlots: sets[at].openWeaponSlots },
  }));
}

function skillRows(game: Game, query: SearchQuery, sets: readonly ArmorSet[]): ComparedCell[][] {
  const active = sets.map((set) => activeSkills(game, query, set));
  return [...new Set(active.flat().map(({ skillId }) => skillId))].map((skillId) =>
    rankedRow(
      active.map((skills) => levelIn(skills, skillId)),
      (level) => (level > 0 ? skillLabel(game, { skillId, level }) : null),
    ),
  );
}

const decorationRows = (game: Game, sets: readonly ArmorSet[]): ComparedCell[][] =>
  [...new Set(sets.flatMap((set) => set.decorationIds))].map((id) =>
    sets.map(({ decorationIds }) => ({
      text: decorationIds.includes(id) ? decorationCountLabel(game, decorationIds, id) : null,
    })),
  );

const charmText = (game: Game, set: ArmorSet): string =>
  [wornCharmName(game, set), ...(set.charm?.skills ?? []).map((skill) => skillLabel(game, skill))].join('\n');

export function compareSets(game: Game, query: SearchQuery, sets: readonly ArmorSet[]): ComparedSection[] {
  const defenses = sets.map((set) => set.defense);
  const resists = sets.map((set) => resistances(game, set));
  const sections: ComparedSection[] = [
    { title: 'Defense', headline: true, rows: [rankedRow(defenses, String)] },
    { title: 'Open slots', rows: [openSlotsRow(sets)] },
    {
      title: 'Armor',
      rows: ARMOR_PARTS.map((_, part) => sets.map((set) => ({ text: pieceName(game, set.pieceIds[part]) }))),
    },
    { title: 'Charm', rows: [sets.map((set) => ({ text: charmText(game, set) }))] },
    { title: 'Skills', ...differences(skillRows(game, query, sets)) },
    {
      title: 'Resistances',
      rows: ELEMENTS.map((element, at) =>
        rankedRow(
          resists.map((values) => values[at]),
          (value) => `${ELEMENT_LABELS[element]} ${value}`,
        ),
      ),
    },
    { title: 'Decorations', ...differences(decorationRows(game, sets)) },
  ];
  return sections.filter(({ rows, shared = [] }) => rows.length + shared.length > 0);
}
