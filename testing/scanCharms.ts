// Charms that really roll, for tests of the Scan screen.
import { level } from './sampleRecords';

export const ATTACK_CHARM = {
  rarity: 7,
  skills: [level('attack-boost', 3), level('agitator', 1)],
  slots: [2],
  weaponSlots: [],
};

export const ARTILLERY_CHARM = {
  rarity: 7,
  skills: [level('artillery', 2), level('attack-boost', 1), level('burst', 1)],
  slots: [1, 1],
  weaponSlots: [],
};

export const BALLISTICS_CHARM = {
  rarity: 8,
  skills: [level('ballistics', 3), level('constitution', 4)],
  slots: [1],
  weaponSlots: [1],
};
