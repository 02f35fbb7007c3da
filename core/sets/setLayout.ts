import { charmName } from '../charms/traits';
import type { Game } from '../game/indexGame';
import { UNKNOWN_ITEM } from '../game/skills';
import { highToLow } from '../game/slots';
import { ARMOR_PARTS, ELEMENTS, type ArmorPart, type SlotKind } from '../game/types';
import { sum } from '../lists';
import type { ArmorSet } from './armorSet';
import { weaponName } from './customWeapon';
import { asWorn, weaponOf } from './gear';
import type { SearchQuery } from './query';

export type GearPlace = 'weapon' | ArmorPart | 'charm';
export type Socket = { kind: SlotKind; level: number; decorationId: string | null };
export type WornGear = { place: GearPlace; name: string; pieceId?: string; sockets: Socket[] };

export const pieceName = (game: Game, pieceId: string): string =>
  game.armorById.get(pieceId)?.name ?? UNKNOWN_ITEM;

export const decorationName = (game: Game, decorationId: string): string =>
  game.decorationById.get(decorationId)?.name ?? UNKNOWN_ITEM;

export const wornCharmName = (game: Game, { charm }: ArmorSet): string =>
  charm ? charmName(game, charm) : 'No charm';

const emptySockets = (kind: SlotKind, levels: readonly number[] = []): Socket[] =>
  highToLow(levels).map((level) => ({ kind, level, decorationId: null }));

function undecoratedGear(game: Game, query: SearchQuery, set: ArmorSet): WornGear[] {
  const armor = ARMOR_PARTS.map((place, at): WornGear => {
    const pieceId = set.pieceIds[at];
    const piece = game.armorById.get(pieceId);
    const sockets = emptySockets('armor', piece && asWorn(piece, query).slots);
    return { place, name: pieceName(game, pieceId), pieceId, sockets };
  });
  return [
    {
      place: 'weapon',
      name: weaponName(game, query),
      sockets: emptySockets('weapon', weaponOf(game, query).slots),
    },
    ...armor,
    {
      place: 'charm',
      name: wornCharmName(game, set),
      sockets: [
        ...emptySockets('weapon', set.charm?.weaponSlots),
        ...emptySockets('armor', set.charm?.slots),
      ],
    },
  ];
}

/**
 * Which decoration goes in which piece. The largest goes first, into the smallest slot that takes it, which
 * leaves the slots that the solver reports as open. Only a game update can leave any in `unseatedIds`.
 */
export function setLayout(game: Game, query: SearchQuery, set: ArmorSet) {
  const gear = undecoratedGear(game, query, set);
  const smallestFirst = gear.flatMap(({ sockets }) => sockets).sort((a, b) => a.level - b.level);
  const sizeOf = (id: string) => game.decorationById.get(id)?.slotLevel ?? 0;
  const unseatedIds: string[] = [];
  for (const id of [...set.decorationIds].sort((a, b) => sizeOf(b) - sizeOf(a))) {
    const kind = game.decorationById.get(id)?.kind;
    const socket = smallestFirst.find(
      (free) => free.decorationId === null && free.kind === kind && free.level >= sizeOf(id),
    );
    if (socket) socket.decorationId = id;
    else unseatedIds.push(id);
  }
  return { gear, unseatedIds };
}

/** A decoration with its count in a list: "Attack Jewel [1] ×2". */
export const decorationCountLabel = (game: Game, decorationIds: readonly string[], id: string): string =>
  `${decorationName(game, id)} ×${decorationIds.filter((other) => other === id).length}`;

export const decorationTally = (game: Game, decorationIds: readonly string[]): string[] =>
  [...new Set(decorationIds)].map((id) => decorationCountLabel(game, decorationIds, id));

/** In the order of ELEMENTS. */
export const resistances = (game: Game, set: ArmorSet): number[] =>
  ELEMENTS.map((_, element) => sum(set.pieceIds.map((id) => game.armorById.get(id)?.resist[element] ?? 0)));
