import type { Game } from '../game/indexGame';
import { levelIn } from '../game/skills';
import type { SkillLevel } from '../game/types';
import { chosenOption, offeredOptions, withOption } from './customWeapon';
import type { SearchQuery } from './query';

/** A skill keeps its place when its level changes. Level 0 removes it. */
export function withSkillLevel(skills: readonly SkillLevel[], change: SkillLevel): SkillLevel[] {
  const isChanged = (skill: SkillLevel) => skill.skillId === change.skillId;
  if (change.level < 1) return skills.filter((skill) => !isChanged(skill));
  if (!skills.some(isChanged)) return [...skills, change];
  return skills.map((skill) => (isChanged(skill) ? change : skill));
}

export const sameSkills = (a: readonly SkillLevel[], b: readonly SkillLevel[]): boolean =>
  a.length === b.length && a.every(({ skillId, level }) => levelIn(b, skillId) === level);

/** Each mode keeps its choices while the other is on. A first custom weapon starts on the newest base. */
export function withWeaponMode(game: Game, query: SearchQuery, weaponMode: SearchQuery['weaponMode']) {
  const ids = query.customWeaponOptionIds;
  if (weaponMode === 'fixed' || chosenOption(game, ids, 'base')) return { ...query, weaponMode };
  const [newestBase] = offeredOptions(game, ids, 'base').slice(-1);
  return { ...query, weaponMode, customWeaponOptionIds: withOption(game, ids, 'base', newestBase.id) };
}

/** What is searched: the query without whatever a game update removed. A weapon that lost its base has no slots. */
export function withoutRemovedIds(game: Game, query: SearchQuery): SearchQuery {
  const base = chosenOption(game, query.customWeaponOptionIds, 'base');
  const lostWeapon = query.weaponMode === 'custom' && !base;
  return {
    ...query,
    ...(lostWeapon && { weaponMode: 'fixed', weaponSlots: [] }),
    skills: query.skills.filter(({ skillId }) => game.skillById.has(skillId)),
    customWeaponOptionIds: withOption(game, query.customWeaponOptionIds, 'base', base?.id ?? null),
    excludedPieceIds: query.excludedPieceIds.filter((id) => game.armorById.has(id)),
  };
}
