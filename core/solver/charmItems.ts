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
  for (const { skillId, level } of skills) {
    const goal = bySkillId.get(skillId);
    if (goal !== undefined) key = keyWith(key, goal, level < goal.points ? level : goal.points);
  }
  let slotKey = 0;
  for (const level of slots) slotKey = slotKey * 8 + level;
  for (const level of weaponSlots) slotKey = slotKey * 8 + 4 + level;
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
