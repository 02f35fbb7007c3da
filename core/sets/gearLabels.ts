import type { ELEMENTS } from '../game/types';
import type { GearPlace } from './setLayout';

export const PLACE_LABELS: Record<GearPlace, string> = {
  weapon: 'Weapon',
  head: 'Head',
  chest: 'Chest',
  arms: 'Arms',
  waist: 'Waist',
  legs: 'Legs',
  charm: 'Charm',
};

export const ELEMENT_LABELS: Record<(typeof ELEMENTS)[number], string> = {
  fire: 'Fire',
  water: 'Water',
  thunder: 'Thunder',
  ice: 'Ice',
  dragon: 'Dragon',
};
