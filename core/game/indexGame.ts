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

/** Pieces that can be worn together, by part: the ordinary ones, and each full set on its own. */
function wardrobes(armor: ArmorPiece[]): ArmorPiece[][][] {
  return [...new Set(armor.map((piece) => piece.fullSetId))].map((fullSetId) =>
    ARMOR_PARTS.map((part) => armor.filter((piece) => piece.part === part && piece.fullSetId === fullSetId)),
  );
}

export function indexGame(tables: GameTables) {
  return {
    ...tables,
    skillById: byId(tables.skills),
    armorById: byId(tables.armor),
    wardrobes: wardrobes(tables.armor),
    decorationById: byId(tables.decorations),
    decorationsBySkillId: bySkillId(tables.decorations),
    charmGroupById: byId(tables.charmGroups),
    forgedCharmById: byId(tables.forgedCharms),
    weaponTypeById: byId(tables.weaponTypes),
    weaponOptionById: byId(tables.weaponOptions),
  };
}

export type Game = ReturnType<typeof indexGame>;
