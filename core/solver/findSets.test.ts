import * as fc from 'fast-check';
import { bestRanks, missingAfter, NO_CHARM, outfits } from '@/testing/solver/bruteForce';
import { fakePacing, queryFor } from '@/testing/solver/pacing';
import { smallBoxes, smallGames, smallQueries } from '@/testing/solver/smallGame';
import { slotsCover } from '../game/slots';
import { wilds } from '../game/wilds';
import { sum } from '../lists';
import { asWorn, weaponOf } from '../sets/gear';
import { activeSkills } from '../sets/setSkills';
import { findSets } from './findSets';

const rankOf = (set) => [set.defense, sum(set.openSlots) + sum(set.openWeaponSlots)];

function expectWearable(game, query, set) {
  const pieces = set.pieceIds.map((id) => game.armorById.get(id));
  const jewels = set.decorationIds.map((id) => game.decorationById.get(id));
  const charm = set.charm ?? NO_CHARM;
  const weapon = weaponOf(game, query);
  expect(missingAfter(game, query, [...pieces, ...jewels, charm, weapon])).toEqual([]);

  const sides = [
    ['armor', [...pieces.flatMap((piece) => asWorn(piece, query).slots), ...charm.slots], set.openSlots],
    ['weapon', [...weapon.slots, ...charm.weaponSlots], set.openWeaponSlots],
  ];
  for (const [kind, slots, open] of sides) {
    const used = open.reduce((left, level) => left.toSpliced(left.indexOf(level) >>> 0, 1), slots);
    const sizes = jewels.filter((jewel) => jewel.kind === kind).map((jewel) => jewel.slotLevel);
    expect([used.length + open.length, sizes.length, slotsCover(used, sizes)]).toEqual([
      slots.length,
      used.length,
      true,
    ]);
  }
}

function expectTiesInOrder(game, query, sets) {
  const keys = sets.map((set) => [...rankOf(set), activeSkills(game, query, set).length]);
  expect(keys).toEqual(keys.toSorted((a, b) => b[0] - a[0] || b[1] - a[1] || b[2] - a[2]));
}

test('on small games the results are the true best 50, each wearable as given', async () => {
  let fullLists = 0;
  await fc.assert(
    fc.asyncProperty(smallGames(4), smallQueries(1, 5), smallBoxes, async (game, query, charms) => {
      const { sets } = await findSets(game, query, charms, fakePacing());
      expect(sets.map(rankOf)).toEqual(bestRanks(game, query, charms));

      const allowed = new Set(outfits(game, query).map((pieces) => `${pieces.map((piece) => piece.id)}`));
      expect(sets.filter((set) => !allowed.delete(`${set.pieceIds}`))).toEqual([]);
      for (const set of sets) expectWearable(game, query, set);
      expectTiesInOrder(game, query, sets);
      if (sets.length === 50) fullLists++;
    }),
    { numRuns: 80 },
  );
  expect(fullLists).toBeGreaterThan(10);
});

const ENDGAME = queryFor(
  { 'weakness-exploit': 5, burst: 3, 'maximum-might': 3, 'critical-boost': 5, 'gore-magalas-tyranny': 1 },
  { weaponSlots: [3, 3, 3] },
);

test('ties are listed by the number of active skills, most first', async () => {
  const query = queryFor({ 'attack-boost': 3 }, { weaponSlots: [3, 1] });
  const { sets } = await findSets(wilds, query, [], fakePacing());
  expectTiesInOrder(wilds, query, sets);
  expect(new Set(sets.map((set) => activeSkills(wilds, query, set).length)).size).toBeGreaterThan(1);
});

test('slicing changes no result, and reports rising progress', async () => {
  const shares = [];
  const pacing = fakePacing(5, { onProgress: (share) => shares.push(share) });
  expect(await findSets(wilds, ENDGAME, [], pacing)).toEqual(
    await findSets(wilds, ENDGAME, [], fakePacing()),
  );
  expect(pacing.clock.pauses).toBeGreaterThan(1);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares).toHaveLength(pacing.clock.pauses);
});

test('at 10 s the search stops, wherever it is, and gives the sets that it has', async () => {
  const partialCounts = [];
  for (let tickMs = 3000; tickMs > 50; tickMs *= 0.8) {
    const { sets, complete } = await findSets(wilds, ENDGAME, [], fakePacing(tickMs));
    for (const set of sets) expectWearable(wilds, ENDGAME, set);
    if (!complete) partialCounts.push(sets.length);
  }
  expect(partialCounts[0]).toBe(0);
  expect(partialCounts.at(-1)).toBeGreaterThan(0);
});

test('a cancelled search stops at its next pause', async () => {
  const controller = new AbortController();
  const pacing = fakePacing(20, { signal: controller.signal, onProgress: () => controller.abort() });
  expect((await findSets(wilds, ENDGAME, [], pacing)).complete).toBe(false);
  expect(pacing.clock.pauses).toBe(1);
});

const custom = (...ids) => ({ weaponMode: 'custom', customWeaponOptionIds: ids });

test.each([
  [{ skills: [] }, 'Pick at least one skill'],
  [queryFor({ flight: 1 }), 'The game has no skill "flight".'],
  [queryFor({ burst: 6 }), 'Burst has no level 6: its levels are 1 to 5.'],
  [queryFor({ burst: 1.5 }), 'Burst has no level 1.5'],
  [{ skills: [...ENDGAME.skills, { skillId: 'burst', level: 1 }] }, 'Burst is asked for twice.'],
  [{ skills: wilds.skills.map(({ id }) => ({ skillId: id, level: 1 })) }, 'Pick at most 50 skills.'],
  [{ weaponSlots: [1, 1, 1, 1] }, 'A weapon has at most 3 slots.'],
  [{ weaponSlots: [4] }, "A weapon slot's level is 1 to 3."],
  [custom(), 'A custom weapon needs a base.'],
  [custom('stick'), 'The game has no weapon option "stick".'],
  [custom('gogma', 'artian-8'), 'A custom weapon has one base'],
  [custom('artian-8', 'gogma-lords-soul'), "This weapon base cannot have Lord's Soul."],
  [{ maxRarity: 0 }, 'There is no armor rarity 0.'],
  [{ excludedPieceIds: ['hat'] }, 'The game has no armor piece "hat".'],
])('bad query %# is refused with its reason', async (change, reason) => {
  await expect(findSets(wilds, { ...ENDGAME, ...change }, [], fakePacing())).rejects.toThrow(reason);
});
