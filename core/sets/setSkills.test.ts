import { queryFor } from '@/testing/solver/pacing';
import { levelIn } from '../game/skills';
import { wilds } from '../game/wilds';
import { activeSkills, extraSkills } from './setSkills';

const akuma = {
  pieceIds: wilds.armor.filter((piece) => piece.fullSetId).map((piece) => piece.id),
  charm: { skills: [{ skillId: 'partbreaker', level: 2 }] },
  decorationIds: ['attack-jewel-iii-3'],
  openSlots: [3, 2, 1],
  openWeaponSlots: [2, 1],
};
const query = queryFor({ 'attack-boost': 3 });

test('active skills are capped, count bonuses by pieces, and put the requested ones first', () => {
  expect(activeSkills(wilds, query, akuma).map((skill) => Object.values(skill).join(' '))).toEqual([
    'attack-boost 3 true',
    'partbreaker 3 false',
    'heroics 3 false',
    'evade-window 2 false',
    'master-of-the-fist 1 false',
  ]);
});

test.each([
  ['weakness-exploit', 1, 'needs a level 3 slot'],
  ['divine-blessing', 3, 'fits every slot'],
  ['evade-window', 4, 'adds to what the armor gives'],
  ['critical-eye', 3, 'takes the best weapon decoration in each weapon slot'],
  ['attack-boost', 0, 'is requested'],
  ['convert-element', 0, 'has no decoration'],
])('extra skill %s reaches %i, since it %s', (skillId, level) => {
  expect(levelIn(extraSkills(wilds, query, akuma), skillId)).toBe(level);
});
