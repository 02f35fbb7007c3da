import * as fc from 'fast-check';
import { level, makeSavedSets } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { charmStanding, hasSameGear, nameFromSkills, setNameProblem, tidySetName } from './savedSet';

const [SET] = makeSavedSets(1);

test('a name lists the skills that fit, counts the others and is numbered when taken', () => {
  const skills = ['agitator', 'weakness-exploit', 'maximum-might', 'burst'].map((id) => level(id, 3));
  const name = 'Agitator 3, Weakness Exploit 3 +2';
  expect(nameFromSkills(wilds, skills)).toBe(name);
  expect(nameFromSkills(wilds, skills, [name, `${name} (2)`])).toBe(`${name} (3)`);
});

test('a name made from any skills is a valid one', () => {
  const skills = fc.array(fc.constantFrom(...wilds.skills.map(({ id }) => level(id, 1))), { maxLength: 50 });
  fc.assert(
    fc.property(skills, (list) => {
      const first = nameFromSkills(wilds, list);
      expect([first, nameFromSkills(wilds, list, [first])].map(setNameProblem)).toEqual([null, null]);
    }),
  );
});

test.each([
  ['x', true],
  [` ${'x'.repeat(40)} `, true],
  ['🐉'.repeat(40), true],
  ['e\u0301'.repeat(40), true],
  ['x'.repeat(41), false],
  [' \n\u3000', false],
  ['\u200b\u200d', false],
])('the name %j is valid: %s', (typed, valid) => expect(setNameProblem(typed) === null).toBe(valid));

test('a name is one line with single spaces', () => expect(tidySetName(' Gore\n\t α ')).toBe('Gore α'));

test('gear is the same whatever was asked for, but not with another weapon, charm or decoration', () => {
  const same = (set, query) => hasSameGear(SET, { ...SET, ...set }, { ...SET.query, ...query });
  expect(same({ decorationIds: [...SET.decorationIds].reverse() }, { skills: [], maxRarity: 7 })).toBe(true);
  expect(same({}, { weaponSlots: [3] })).toBe(false);
  expect(same({}, { transcended: true })).toBe(false);
  expect(same({ charm: null }, {})).toBe(false);
  expect(same({ decorationIds: [...SET.decorationIds, 'adapt-jewel-1'] }, {})).toBe(false);
});

test("a set's charm is registered while the player has one like it", () => {
  const { charm } = SET;
  expect(charmStanding(charm, [{ ...charm, id: 'again' }])).toBe('registered');
  expect(charmStanding(charm, [{ ...charm, slots: [] }])).toBe('edited');
  expect(charmStanding(charm, [])).toBe('deleted');
});
