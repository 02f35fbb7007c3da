import type { Game } from '../game/indexGame';
import { highToLow } from '../game/slots';
import type { ArmorPiece, SkillLevel } from '../game/types';
import type { SearchQuery } from './query';

export type Weapon = { slots: number[]; skills: SkillLevel[] };

export function weaponOf(game: Game, query: SearchQuery): Weapon {
  if (query.weaponMode === 'fixed') return { slots: highToLow(query.weaponSlots), skills: [] };
  const effects = query.customWeaponOptionIds.map((id) => game.weaponOptionById.get(id)?.effect ?? {});
  return {
    slots: effects.flatMap((effect) => effect.slots ?? []),
    skills: effects.flatMap(({ skillId, level = 1 }) => (skillId ? [{ skillId, level }] : [])),
  };
}

/** A piece's defense and slots under the query's Transcended switch. */
export const asWorn = (piece: ArmorPiece, query: SearchQuery): ArmorPiece['transcended'] =>
  query.transcended ? piece.transcended : piece;
