import { assert, asyncProperty, boolean, constantFrom, array, integer, uniqueArray } from 'fast-check';
import { makeCharms, makeSavedSets } from '@/testing/sampleRecords';
import { highToLow } from '../game/slots';
import { wilds } from '../game/wilds';
import { findSets } from '../solver/findSets';
import { EMPTY_QUERY } from './query';
import { decorationTally, resistances, setLayout } from './setLayout';

const clock = { uptime: () => 0, pause: async () => {} };
const socketsOf = (gear) => gear.flatMap(({ sockets }) => sockets);
const openLevels = (gear, wantedKind) =>
  highToLow(
    socketsOf(gear)
      .filter(({ kind, decorationId }) => kind === wantedKind && decorationId === null)
      .map(({ level }) => level),
  );

test("seats every decoration where it fits, and leaves the solver's open slots", async () => {
  const charms = makeCharms(40);
  const someSkills = uniqueArray(constantFrom(...wilds.skills.filter((skill) => !skill.piecesPerLevel)), {
    minLength: 1,
    maxLength: 5,
  });
  const someSlots = array(integer({ min: 1, max: 3 }), { minLength: 2, maxLength: 3 });
  let seated = 0;
  await assert(
    asyncProperty(someSkills, someSlots, boolean(), async (picked, weaponSlots, transcended) => {
      const skills = picked.map(({ id, maxLevel }) => ({ skillId: id, level: Math.min(maxLevel, 3) }));
      const query = { ...EMPTY_QUERY, skills, weaponSlots, transcended };
      for (const set of (await findSets(wilds, query, charms, { clock })).sets.slice(0, 10)) {
        const { gear, unseatedIds } = setLayout(wilds, query, set);
        const filled = socketsOf(gear).filter(({ decorationId }) => decorationId);
        expect(unseatedIds).toEqual([]);
        expect(filled.map(({ decorationId }) => decorationId).sort()).toEqual([...set.decorationIds].sort());
        for (const { kind, level, decorationId } of filled) {
          expect(wilds.decorationById.get(decorationId).kind).toBe(kind);
          expect(wilds.decorationById.get(decorationId).slotLevel).toBeLessThanOrEqual(level);
        }
        expect(openLevels(gear, 'armor')).toEqual(highToLow(set.openSlots));
        expect(openLevels(gear, 'weapon')).toEqual(highToLow(set.openWeaponSlots));
        seated += filled.length;
      }
    }),
    { numRuns: 40 },
  );
  expect(seated).toBeGreaterThan(100);
});

test('names removed pieces, charms, weapons and decorations "unknown item"', () => {
  const [saved] = makeSavedSets(1);
  const set = {
    ...saved,
    pieceIds: ['a', 'b', 'c', 'd', 'e'],
    charm: { ...saved.charm, forgedId: 'gone', slots: [], weaponSlots: [] },
    decorationIds: ['gone', 'adapt-jewel-1'],
  };
  const query = { ...EMPTY_QUERY, weaponMode: 'custom', customWeaponOptionIds: ['gone'] };
  const { gear, unseatedIds } = setLayout(wilds, query, set);
  expect(gear.map(({ name }) => name)).toEqual(Array(7).fill('unknown item'));
  expect(decorationTally(wilds, unseatedIds)).toEqual(['Adapt Jewel [1] ×1', 'unknown item ×1']);
  expect(resistances(wilds, set)).toEqual([0, 0, 0, 0, 0]);
});

test('counts each decoration once', () => {
  expect(decorationTally(wilds, ['adapt-jewel-1', 'ambush-jewel-2', 'adapt-jewel-1'])).toEqual([
    'Adapt Jewel [1] ×2',
    'Ambush Jewel [2] ×1',
  ]);
});
