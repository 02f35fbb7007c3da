import { level, makeSavedSets } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { compareSets } from './compareSets';
import { EMPTY_QUERY } from './query';

const query = { ...EMPTY_QUERY, skills: [level('ambush', 1)] };
const bare = {
  ...makeSavedSets(1)[0],
  pieceIds: ['a', 'b', 'c', 'd', 'e'],
  charm: null,
  openWeaponSlots: [],
};
const sets = [
  { ...bare, defense: 300, openSlots: [1], decorationIds: ['ambush-jewel-2'] },
  { ...bare, defense: 300, openSlots: [1], openWeaponSlots: [3], decorationIds: ['ambush-jewel-2'] },
  { ...bare, defense: 290, openSlots: [2, 1], decorationIds: ['ambush-jewel-2', 'adapt-jewel-1'] },
];
const section = (title) => compareSets(wilds, query, sets).find((found) => found.title === title);
const marks = (row) => row.map(({ better }) => better);

test('marks the highest value, also when two sets share it', () => {
  expect(marks(section('Defense').rows[0])).toEqual([true, true, false]);
  expect(marks(section('Open slots').rows[0])).toEqual([false, true, false]);
});

test('marks nothing in a row where all are equal', () => {
  expect(section('Resistances').rows.flatMap(marks)).not.toContain(true);
});

test('lines up the skills and decorations that differ, and names the rest once', () => {
  expect(section('Skills')).toMatchObject({
    rows: [[{ text: null }, { text: null }, { text: 'Adaptability 1', better: true }]],
    shared: ['Ambush 1'],
  });
  expect(section('Decorations')).toMatchObject({
    rows: [[{ text: null }, { text: null }, { text: 'Adapt Jewel [1] ×1' }]],
    shared: ['Ambush Jewel [2] ×1'],
  });
});
