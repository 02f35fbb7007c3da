import { wilds } from '../game/wilds';
import { bonusEffect, skillFinder } from './skillCatalog';

const findSkills = skillFinder(wilds);
const namesFor = (typed) => findSkills(typed).flatMap(({ skills }) => skills.map(({ name }) => name));

test('with nothing typed, every skill is listed under its category', () => {
  expect(findSkills(' ').map(({ category }) => category)).toEqual(['weapon', 'armor', 'set', 'group']);
  expect(namesFor('')).toHaveLength(wilds.skills.length);
});

test.each([
  ['  ATTACK   boost ', 'Attack Boost'],
  ['masterstouch', "Master's Touch"],
  ['lord’s soul', "Lord's Soul"],
  ['wide range', 'Wide-Range'],
  ['black eclipse', "Gore Magala's Tyranny"],
  ['guts', "Lord's Soul"],
  ['挑戦者', 'Agitator'],
])('"%s" finds %s', (typed, name) => expect(namesFor(typed)).toEqual([name]));

test('every skill is found by its own name', () => {
  for (const { name } of wilds.skills) expect(namesFor(name)).toContain(name);
});

test("a bonus names its level's effect and pieces", () => {
  const tyranny = wilds.skillById.get('gore-magalas-tyranny');
  expect(bonusEffect(tyranny, 0)).toBe('Black Eclipse I · 2 pieces');
  expect(bonusEffect(tyranny, 2)).toBe('Black Eclipse II · 4 pieces');
  expect(bonusEffect(wilds.skillById.get('agitator'), 2)).toBeUndefined();
});
