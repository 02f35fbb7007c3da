import type { Game } from '../game/indexGame';
import { UNKNOWN_ITEM } from '../game/skills';
import type { WeaponOption } from '../game/types';
import type { SearchQuery } from './query';

type Category = WeaponOption['category'];

export const chosenOption = (game: Game, optionIds: readonly string[], category: Category) =>
  game.weaponOptions.find((option) => option.category === category && optionIds.includes(option.id));

/** The options of a category that the chosen base allows. */
export const offeredOptions = (game: Game, optionIds: readonly string[], category: Category) =>
  game.weaponOptions.filter(
    (option) => option.category === category && (!option.requires || optionIds.includes(option.requires)),
  );

/** Sets or clears one category, and drops whatever the game then does not allow. */
export function withOption(
  game: Game,
  optionIds: readonly string[],
  category: Category,
  optionId: string | null,
): string[] {
  const options = game.weaponOptions.filter((option) =>
    option.category === category ? option.id === optionId : optionIds.includes(option.id),
  );
  const ids = options.map((option) => option.id);
  return options.filter(({ requires }) => !requires || ids.includes(requires)).map((option) => option.id);
}

export function weaponName(game: Game, query: SearchQuery): string {
  if (query.weaponMode === 'fixed') return 'Fixed slots';
  const base = chosenOption(game, query.customWeaponOptionIds, 'base');
  if (!base) return UNKNOWN_ITEM;
  return game.weaponTypeById.get(query.weaponTypeId ?? '')?.baseNames[base.id] ?? base.name;
}

export const removedOptionIds = (game: Game, query: SearchQuery): string[] =>
  query.weaponMode === 'custom'
    ? query.customWeaponOptionIds.filter((id) => !game.weaponOptionById.has(id))
    : [];
