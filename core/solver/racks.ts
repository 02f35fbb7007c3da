// Armor shelved for a lookup. Defense has no say in whether a build is possible, so far fewer pieces are unbeaten.
import type { ArmorPiece } from '../game/types';
import { asWorn } from '../sets/gear';
import type { SearchQuery } from '../sets/query';
import type { Goals } from './goals';
import { itemOf } from './items';
import type { Work } from './pacing';
import { createShelving, type Shelf } from './shelves';

/** The shelves of each part of a wardrobe. */
export type Rack = Shelf<ArmorPiece>[][];

export function* rackOf(goals: Goals, query: SearchQuery, parts: ArmorPiece[][]): Work<Rack> {
  const rack: Rack = [];
  for (const pieces of parts) {
    const shelving = createShelving<ArmorPiece>();
    for (const piece of pieces)
      shelving.add(itemOf(goals, piece, piece.skills, asWorn(piece, query).slots, 0));
    rack.push(shelving.finish());
    yield;
  }
  return rack;
}

/** What is beaten for some goals stays beaten when they are lowered, so lower goals need only these. */
export const unbeatenPieces = (rack: Rack): ArmorPiece[][] =>
  rack.map((shelves) => {
    const pieces: ArmorPiece[] = [];
    for (const { first } of shelves) {
      for (let item = first; item !== null; item = item.next) pieces.push(item.source);
    }
    return pieces;
  });
