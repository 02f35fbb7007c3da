import type { Game } from '../game/indexGame';
import { weaponOf } from './gear';
import type { SearchQuery } from './query';

/** Armor gives no weapon skills, so only a lucky charm could meet such a query. */
export const lacksWeaponSlots = (game: Game, query: SearchQuery): boolean =>
  weaponOf(game, query).slots.length === 0 &&
  query.skills.some(({ skillId }) => game.skillById.get(skillId)?.category === 'weapon');

/** The caps that leave some armor out, from the highest down. */
export const rarityCaps = (game: Game): number[] =>
  [...new Set(game.armor.map(({ rarity }) => rarity))].sort((a, b) => b - a).slice(1);
