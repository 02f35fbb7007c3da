import { wilds } from './game/wilds';
import { matcherFor, searchKey } from './textSearch';

test.each([
  ['MASTERS touch', "Master's Touch"],
  ['master’s  touch ', "Master's Touch"],
  ['widerange', 'Wide-Range'],
  ['exploit, weak', 'Weakness Exploit'],
  ['ágitator', 'Agitator'],
  ['ｇｕｔｓ', 'Guts (Tenacity)'],
  ['', 'Burst'],
])('"%s" finds %s', (typed, name) => {
  expect(matcherFor(typed)(searchKey(name))).toBe(true);
});

test('every word must be found, each within one name', () => {
  expect(matcherFor('attack eye')(searchKey('Attack Boost'))).toBe(false);
  expect(matcherFor('soulguts')(searchKey("Lord's Soul", 'Guts'))).toBe(false);
});

test.each(['공격', 'атака', 'هجوم'])('"%s" finds no name', (typed) => {
  expect(matcherFor(typed)(searchKey('Attack Boost', '攻撃'))).toBe(false);
});

test('a Japanese name finds its skill and few others', () => {
  for (const skill of wilds.skills) {
    const found = wilds.skills.filter((other) => matcherFor(skill.nameJa)(searchKey(other.nameJa)));
    expect(found).toContain(skill);
    expect(found.length).toBeLessThan(12);
  }
});
