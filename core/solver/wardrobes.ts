import type { Game } from '../game/indexGame';
import type { ArmorPiece } from '../game/types';
import type { SearchQuery } from '../sets/query';

/** For each part, the pieces that may be worn with any of the other parts, from the highest defense down. */
export type Wardrobe = ArmorPiece[][];

/** The armor that a query allows: one wardrobe of ordinary pieces, and one for each full set. */
export function wardrobesOf(
  game: Game,
  { transcended, maxRarity, excludedPieceIds }: SearchQuery,
): Wardrobe[] {
  const wardrobes = transcended ? game.transcendedWardrobes : game.wardrobes;
  const excluded = new Set(excludedPieceIds);
  const allowed = (piece: ArmorPiece) => piece.rarity <= (maxRarity ?? Infinity) && !excluded.has(piece.id);
  const limited = maxRarity !== null || excluded.size > 0;
  return wardrobes
    .map((parts) => (limited ? parts.map((pieces) => pieces.filter(allowed)) : parts))
    .filter((parts) => parts.every((pieces) => pieces.length > 0));
}
