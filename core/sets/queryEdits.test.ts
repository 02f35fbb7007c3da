import { assert, constantFrom, property, record, shuffledSubarray } from 'fast-check';
import { level } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { EMPTY_QUERY } from './query';
import { sameSkills, withoutRemovedIds, withSkillLevel, withWeaponMode } from './queryEdits';
import { queryProblem } from './queryProblem';

const skills = [level('agitator', 2), level('burst', 1)];

test('a skill is added last, changed in place and removed at level 0', () => {
  expect(withSkillLevel(skills, level('guard', 1))).toEqual([...skills, level('guard', 1)]);
  expect(withSkillLevel(skills, level('agitator', 5))).toEqual([level('agitator', 5), level('burst', 1)]);
  expect(withSkillLevel(skills, level('agitator', 0))).toEqual([level('burst', 1)]);
  expect(withSkillLevel(skills, level('guard', 0))).toEqual(skills);
});

test('picks are the same in any order, but not at another level', () => {
  expect(sameSkills(skills, [...skills].reverse())).toBe(true);
  expect(sameSkills(skills, [level('agitator', 3), level('burst', 1)])).toBe(false);
  expect(sameSkills(skills.slice(1), skills)).toBe(false);
});

test('each weapon mode keeps its choices while the other is on', () => {
  const query = { ...EMPTY_QUERY, weaponSlots: [3, 1], customWeaponOptionIds: ['artian-7'] };
  expect(withWeaponMode(wilds, withWeaponMode(wilds, query, 'custom'), 'fixed')).toEqual(query);
});

test('a query can be searched whichever of its ids a game update removed', () => {
  const queries = record({
    weaponMode: constantFrom('fixed', 'custom'),
    customWeaponOptionIds: shuffledSubarray(['gogma', 'gogma-gogmapocalypse', 'gogma-lords-soul', 'gone']),
    excludedPieceIds: shuffledSubarray(['guild-cross-suit-alpha', 'gone']),
  });
  assert(
    property(queries, (parts) => {
      const query = withoutRemovedIds(wilds, {
        ...EMPTY_QUERY,
        ...parts,
        skills: [level('gone', 9), ...skills],
      });
      expect(queryProblem(wilds, query)).toBeNull();
      expect(query.skills).toEqual(skills);
      expect(query.excludedPieceIds).toEqual(parts.excludedPieceIds.filter((id) => id !== 'gone'));
    }),
  );
});
