import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';
import { level } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { offeredOptions, weaponName, withOption } from './customWeapon';
import { EMPTY_QUERY } from './query';
import { withWeaponMode } from './queryEdits';
import { queryProblem } from './queryProblem';

const custom = withWeaponMode(wilds, { ...EMPTY_QUERY, skills: [level('agitator', 1)] }, 'custom');

test('any run of offered choices gives a weapon that the game allows', () => {
  const choices = array(tuple(constantFrom('base', 'setBonus', 'groupBonus'), nat()));
  assert(
    property(choices, (steps) => {
      let ids = custom.customWeaponOptionIds;
      for (const [category, pick] of steps) {
        const offered = offeredOptions(wilds, ids, category).map(({ id }) => id);
        if (category !== 'base') offered.push(null);
        ids = withOption(wilds, ids, category, offered[pick % offered.length]);
        expect(queryProblem(wilds, { ...custom, customWeaponOptionIds: ids })).toBeNull();
      }
    }),
  );
});

test('only the Gogma base takes bonuses, and another base drops them', () => {
  const ids = ['gogma', 'gogma-gogmapocalypse', 'gogma-lords-soul'];
  expect(offeredOptions(wilds, ['artian-8'], 'setBonus')).toEqual([]);
  expect(withOption(wilds, ids, 'base', 'artian-8')).toEqual(['artian-8']);
  expect(withOption(wilds, ids, 'setBonus', null)).toEqual(['gogma', 'gogma-lords-soul']);
});

test('a weapon is named by its type and base, or by its base alone', () => {
  expect(weaponName(wilds, custom)).toBe('Gogma Artian');
  expect(weaponName(wilds, { ...custom, weaponTypeId: 'great-sword' })).toBe('Ostrak Oblivion');
  expect(weaponName(wilds, { ...custom, weaponTypeId: 'gone' })).toBe('Gogma Artian');
});
