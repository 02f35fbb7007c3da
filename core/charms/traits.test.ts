import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { charmSatisfies, isSameCharm } from './traits';

const wanted = { rarity: 5, skills: [level('fire-resistance', 2)], slots: [1, 1], weaponSlots: [] };

test.each([
  ['more skills and a larger slot', {}, true],
  ['a higher level', { skills: [level('fire-resistance', 3)] }, true],
  ['a lower level', { skills: [level('fire-resistance', 1)] }, false],
  ['a higher rarity', { rarity: 6 }, false],
  ['one large slot for two small ones', { slots: [3] }, false],
  ['a weapon slot for an armor slot', { slots: [1], weaponSlots: [1] }, false],
])('a wish against a charm with %s', (_, change, satisfies) => {
  expect(charmSatisfies({ ...ATTACK_CHARM, ...change }, wanted)).toBe(satisfies);
});

test('charms are the same in any order of skills, but not when one is better', () => {
  expect(isSameCharm(ATTACK_CHARM, { ...ATTACK_CHARM, skills: [...ATTACK_CHARM.skills].reverse() })).toBe(
    true,
  );
  expect(isSameCharm(ATTACK_CHARM, { ...ATTACK_CHARM, slots: [2] })).toBe(false);
});
