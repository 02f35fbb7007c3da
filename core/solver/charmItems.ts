import type { OwnedCharm } from '../sets/armorSet';
import type { Goals } from './goals';
import { itemOf, keyWith, type Item } from './items';
import type { Work } from './pacing';
import type { WeaponFit, WeaponFitter } from './weaponFit';

export type FittedCharm = { charm: OwnedCharm | null; weaponFit: WeaponFit };

const CHARMS_TO_A_YIELD = 512;

/** One item for each owned charm that differs for these goals and lets the weapon's goals be met, and for none. */
export function* charmItems(
  goals: Goals,
  charms: readonly OwnedCharm[],
  fitWeapon: WeaponFitter,
): Work<Item<FittedCharm>[]> {
  const items: Item<FittedCharm>[] = [];
  function offer(charm: OwnedCharm | null) {
    const { skills = [], slots = [], weaponSlots = [] } = charm ?? {};
    const weaponFit = fitWeapon(skills, weaponSlots);
    if (weaponFit) items.push(itemOf(goals, { charm, weaponFit }, skills, slots, weaponFit.open));
  }

  offer(null);
  const { bySkillId } = goals;
  const seen = new Set<number>();
  for (let at = 0; at < charms.length; at++) {
    const charm = charms[at];
    const { skills, slots, weaponSlots } = charm;
    let key = 0;
    for (let i = 0; i < skills.length; i++) {
      const goal = bySkillId.get(skills[i].skillId);
      if (goal !== undefined) key = keyWith(key, goal, Math.min(skills[i].level, goal.points));
    }
    let slotKey = 0;
    for (let i = 0; i < slots.length; i++) slotKey = slotKey * 8 + slots[i];
    for (let i = 0; i < weaponSlots.length; i++) slotKey = slotKey * 8 + 4 + weaponSlots[i];
    key = key * 2 ** 18 + slotKey;
    if (!seen.has(key)) {
      seen.add(key);
      offer(charm);
    }
    if (at % CHARMS_TO_A_YIELD === CHARMS_TO_A_YIELD - 1) yield;
  }
  return items;
}
