import type { Game } from '../game/indexGame';
import type { SkillLevel } from '../game/types';
import type { LookupOutcome } from '../solver/types';
import { weaponOf } from './gear';
import type { SearchQuery } from './query';

/** Armor gives no weapon skills, so only a lucky charm could meet such a query. */
export const lacksWeaponSlots = (game: Game, query: SearchQuery): boolean =>
  weaponOf(game, query).slots.length === 0 &&
  query.skills.some(({ skillId }) => game.skillById.get(skillId)?.category === 'weapon');

/** The caps that leave some armor out, from the highest down. */
export const rarityCaps = (game: Game): number[] =>
  [...new Set(game.armor.map(({ rarity }) => rarity))].sort((a, b) => b - a).slice(1);

/** The levels to offer for a build that no charm completes: its blockers or, failing those, dropping a skill in conflict. */
export const sacrifices = ({ blockers, conflictIds }: LookupOutcome): SkillLevel[] =>
  blockers.length > 0 ? blockers : conflictIds.map((skillId) => ({ skillId, level: 0 }));
