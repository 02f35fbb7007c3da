import { groupBy, sortedByTier } from '../lists';
import { ARMOR_PARTS, type ArmorPiece, type Decoration, type GameTables } from './types';

const byId = <Row extends { id: string }>(rows: Row[]): ReadonlyMap<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

function bySkillId(decorations: Decoration[]): ReadonlyMap<string, Decoration[]> {
  const lists = new Map<string, Decoration[]>();
  for (const decoration of decorations) {
    for (const { skillId } of decoration.skills)
      lists.set(skillId, [...(lists.get(skillId) ?? []), decoration]);
  }
  return lists;
}

/** Pieces that can be worn together, by part and from the highest defense down: the ordinary ones, and each full set. */
function wardrobes(armor: ArmorPiece[], defenseOf: (piece: ArmorPiece) => number): ArmorPiece[][][] {
  const sorted = sortedByTier(armor, (piece) => -defenseOf(piece));
  return [...groupBy(sorted, (piece) => piece.fullSetId).values()].map((pieces) => {
    const byPart = groupBy(pieces, (piece) => piece.part);
    return ARMOR_PARTS.map((part) => byPart.get(part) ?? []);
  });
}

export function indexGame(tables: GameTables) {
  return {
    ...tables,
    skillById: byId(tables.skills),
    armorById: byId(tables.armor),
    wardrobes: wardrobes(tables.armor, (piece) => piece.defense),
    transcendedWardrobes: wardrobes(tables.armor, (piece) => piece.transcended.defense),
    decorationById: byId(tables.decorations),
    decorationsBySkillId: bySkillId(tables.decorations),
    charmGroupById: byId(tables.charmGroups),
    forgedCharmById: byId(tables.forgedCharms),
    weaponTypeById: byId(tables.weaponTypes),
    weaponOptionById: byId(tables.weaponOptions),
  };
}

export type Game = ReturnType<typeof indexGame>;
