import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { filterCharms, NO_FILTER } from './filter';
import { forgedSpec } from './traits';

const charms = [
  { ...ATTACK_CHARM, id: 'attack' },
  {
    id: 'golden',
    rarity: 8,
    skills: [level('attack-boost', 3), level('minds-eye', 1)],
    slots: [1],
    weaponSlots: [1],
  },
  { id: 'forged', ...forgedSpec(wilds.forgedCharmById.get('bleed-charm-ii')) },
  { ...ATTACK_CHARM, id: 'old', skills: [level('skill-of-old', 2)], slots: [3] },
];
const idsFor = (filter) => filterCharms(wilds, charms, { ...NO_FILTER, ...filter }).map((charm) => charm.id);

test.each([
  ['  ', ['attack', 'golden', 'forged', 'old']],
  [' ATTACK  boost', ['attack', 'golden']],
  ['poison, attack', ['attack']],
  ['mind’s eye', ['golden']],
  ['attack 1', ['attack']],
  ['Attack Boost Lv. 3', ['golden']],
  ['attack3 eye 1', ['golden']],
  ['ａｔｔａｃｋ　３', ['golden']],
  ['攻撃', ['attack', 'golden']],
  ['golden age', ['golden']],
  ['bleed charm', ['forged']],
  ['unknown item', ['old']],
  ['attack 2', []],
])('typing %j', (text, ids) => expect(idsFor({ text })).toEqual(ids));

test('rarities and slots narrow together, and larger slots count', () => {
  expect(idsFor({ rarities: [8, 6] })).toEqual(['golden']);
  expect(idsFor({ slots: { slots: [2], weaponSlots: [] } })).toEqual(['attack', 'old']);
  expect(idsFor({ slots: { slots: [], weaponSlots: [1] } })).toEqual(['golden']);
  expect(idsFor({ rarities: [8], slots: { slots: [2], weaponSlots: [] } })).toEqual([]);
});
