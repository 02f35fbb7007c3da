import type { GameTables } from './types';

const byId = <Row extends { id: string }>(rows: Row[]): ReadonlyMap<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export function indexGame(tables: GameTables) {
  return {
    ...tables,
    skillById: byId(tables.skills),
    armorById: byId(tables.armor),
    decorationById: byId(tables.decorations),
    charmGroupById: byId(tables.charmGroups),
    forgedCharmById: byId(tables.forgedCharms),
    weaponTypeById: byId(tables.weaponTypes),
    weaponOptionById: byId(tables.weaponOptions),
  };
}

export type Game = ReturnType<typeof indexGame>;
