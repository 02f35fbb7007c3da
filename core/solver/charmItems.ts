import type { OwnedCharm } from '../sets/armorSet';
import type { Goals } from './goals';
import { itemOf, keyWith } from './items';
import type { Work } from './pacing';
import { createShelving, type Shelf } from './shelves';
import type { WeaponFit, WeaponFitter } from './weaponFit';

export type FittedCharm = { charm: OwnedCharm | null; weaponFit: WeaponFit };

const CHARMS_TO_A_YIELD = 256;

/** Equal for charms that do the same for these goals. */
function effectKey({ bySkillId }: Goals, { skills, slots, weaponSlots }: OwnedCharm): number {
  let key = 0;
  for (let at = 0; at < skills.length; at++) {
    const goal = bySkillId.get(skills[at].skillId);
    if (goal !== undefined) key = keyWith(key, goal, Math.min(skills[at].level, goal.points));
  }
  let slotKey = 0;
  for (let at = 0; at < slots.length; at++) slotKey = slotKey * 8 + slots[at];
  for (let at = 0; at < weaponSlots.length; at++) slotKey = slotKey * 8 + 4 + weaponSlots[at];
  return key * (1 << 18) + slotKey;
}

/** Shelves no charm, and each owned one that differs for these goals, if it lets the weapon's goals be met. */
export function* shelveCharms(
  goals: Goals,
  charms: readonly OwnedCharm[],
  fitWeapon: WeaponFitter,
): Work<Shelf<FittedCharm>[]> {
  const shelving = createShelving<FittedCharm>();
  function offer(charm: OwnedCharm | null) {
    const { skills = [], slots = [], weaponSlots = [] } = charm ?? {};
    const weaponFit = fitWeapon(skills, weaponSlots);
    if (weaponFit) shelving.add(itemOf(goals, { charm, weaponFit }, skills, slots, weaponFit.open));
  }

  offer(null);
  const seen = new Set<number>();
  let untilYield = CHARMS_TO_A_YIELD;
  for (const charm of charms) {
    const key = effectKey(goals, charm);
    if (!seen.has(key)) {
      seen.add(key);
      offer(charm);
    }
    if (--untilYield === 0) {
      untilYield = CHARMS_TO_A_YIELD;
      yield;
    }
  }
  return shelving.finish();
}
