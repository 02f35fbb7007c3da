import { EMPTY_QUERY } from '@/core/sets/query';
import { createTestStore } from '@/testing/createTestStore';
import { level, makeCharms } from '@/testing/sampleRecords';
import {
  BLOCKED_QUERY,
  EASY_QUERY,
  ENDGAME_QUERY,
  NEEDS_ROLL_QUERY,
  NO_ARMOR_QUERY,
} from '@/testing/searchQueries';
import { charmsAdded } from '../charms/slice';
import { selectNotice } from '../notices';
import { selectFindings, selectPinnedRanks, selectPinnedSets, selectQueryProblem } from './selectors';
import { queryEdited, queryRestored, runCancelled, selectIsSearching, selectQuery } from './slice';
import {
  allowAllArmor,
  clearSkills,
  excludePiece,
  allowPiece,
  lowerBlocker,
  removeSkill,
  previewSuggestion,
  runSearch,
  togglePin,
} from './thunks';

/** Its clock moves on by `msPerReading` each time that it is read. */
function storeFor(query, msPerReading = 0) {
  let uptime = 0;
  const clock = { now: () => 0, uptime: () => (uptime += msPerReading), pause: jest.fn(async () => {}) };
  const store = createTestStore({ clock });
  store.dispatch(queryRestored(query));
  const read = (selector) => selector(store.getState());
  return {
    ...store,
    clock,
    read,
    undo: () => store.dispatch(read(selectNotice).undo),
    async search() {
      await store.dispatch(runSearch());
      return read(selectFindings);
    },
  };
}

describe('a run', () => {
  test('counts as searching until it has its sets', async () => {
    const store = storeFor(EASY_QUERY);
    const running = store.search();
    expect(store.read(selectIsSearching)).toBe(true);
    expect(await running).toMatchObject({ stage: 'sets', complete: true, sets: { length: 50 } });
    expect(store.read(selectIsSearching)).toBe(false);
  });

  test('goes on to the lookup when no set fits, and is searching all the while', async () => {
    const store = storeFor(NEEDS_ROLL_QUERY, 1);
    const searching = [];
    store.clock.pause.mockImplementation(async () => searching.push(store.read(selectIsSearching)));
    const { lookup } = await store.search();
    expect(lookup.suggestions.map(({ rarity }) => rarity)).toEqual([7, 8]);
    expect(new Set(searching)).toEqual(new Set([true]));
  });

  test('reports rising progress only once it has taken a while', async () => {
    const store = storeFor(ENDGAME_QUERY, 20);
    const seen = [];
    store.clock.pause.mockImplementation(async () => seen.push(store.read(selectFindings).progress));
    await store.search();
    const shown = seen.filter((progress) => progress !== null);
    expect(seen[0]).toBeNull();
    expect(shown.length).toBeGreaterThan(0);
    expect(shown).toEqual([...shown].sort((a, b) => a - b));
  });

  test('stops at its next pause when cancelled, and reports nothing', async () => {
    const store = storeFor(ENDGAME_QUERY, 10);
    const running = store.search();
    store.dispatch(runCancelled());
    expect(await running).toMatchObject({ stage: 'searching' });
    expect(store.clock.pause).toHaveBeenCalledTimes(1);
    expect(store.read(selectIsSearching)).toBe(false);
  });

  test('is replaced by a newer one, even if it ends last', async () => {
    const store = storeFor(ENDGAME_QUERY, 10);
    let resume;
    store.clock.pause.mockImplementationOnce(() => new Promise((resolve) => (resume = resolve)));
    const older = store.search();
    store.dispatch(queryRestored(EASY_QUERY));
    const newest = await store.search();
    const pauses = store.clock.pause.mock.calls.length;
    resume();
    expect(await older).toBe(newest);
    expect(store.clock.pause).toHaveBeenCalledTimes(pauses);
  });

  test.each([
    ['query', queryEdited({ transcended: true })],
    ['charm list', charmsAdded(makeCharms(1))],
  ])('shows neither sets nor pins once the %s has changed', async (_, change) => {
    const store = storeFor(EASY_QUERY);
    await store.search();
    store.dispatch(togglePin(1));
    store.dispatch(change);
    expect(store.read(selectFindings).stage).toBe('searching');
    expect(store.read(selectPinnedSets)).toEqual([]);
  });

  test('fails in words on a bad query', async () => {
    const store = storeFor({ ...EASY_QUERY, weaponSlots: [1, 1, 1, 1] });
    expect(await store.search()).toEqual({ stage: 'failed', message: 'A weapon has at most 3 slots.' });
    expect(store.read(selectIsSearching)).toBe(false);
  });

  test('passes over removed ids, and leaves them in the query', async () => {
    const query = {
      ...EASY_QUERY,
      skills: [level('gone', 1), ...EASY_QUERY.skills],
      excludedPieceIds: ['gone'],
    };
    const store = storeFor(query);
    expect(await store.search()).toEqual(await storeFor(EASY_QUERY).search());
    expect(store.read(selectQuery)).toEqual(query);
  });
});

test('a query of removed skills alone cannot be searched', () => {
  const store = storeFor({ ...EMPTY_QUERY, skills: [level('gone', 1)] });
  expect(store.read(selectQueryProblem)).toBe('Pick at least one skill');
});

test('a preview wears the suggestion with only the skills that it needs', async () => {
  const store = storeFor(NEEDS_ROLL_QUERY);
  for (const suggestion of (await store.search()).lookup.suggestions) {
    const { sets } = await store.dispatch(previewSuggestion(suggestion, undefined));
    expect(sets[0].charm.skills).toEqual(suggestion.skills);
  }
});

test('three sets can be pinned, and are compared in the order of the results', async () => {
  const store = storeFor(EASY_QUERY);
  const { sets } = await store.search();
  [10, 2, 7, 4].forEach((rank) => store.dispatch(togglePin(rank)));
  expect(store.read(selectPinnedSets).map(({ set }) => set)).toEqual([sets[1], sets[6], sets[9]]);
  expect(store.read(selectNotice).message).toMatch('Up to 3 sets');
  store.dispatch(togglePin(7));
  expect(store.read(selectPinnedRanks)).toEqual([2, 10]);
});

test.each([
  ['excluding a piece', EASY_QUERY, excludePiece('a'), { excludedPieceIds: ['a'] }],
  ['removing a skill', BLOCKED_QUERY, removeSkill('leviathans-fury'), { skills: [BLOCKED_QUERY.skills[0]] }],
  [
    'lowering a blocker',
    BLOCKED_QUERY,
    lowerBlocker('gore-magalas-tyranny'),
    { skills: [level('gore-magalas-tyranny', 1), BLOCKED_QUERY.skills[1]] },
  ],
  ['allowing a piece', { ...EASY_QUERY, excludedPieceIds: ['a'] }, allowPiece('a'), { excludedPieceIds: [] }],
  ['clearing the skills', EASY_QUERY, clearSkills(), { skills: [] }],
  ['allowing all armor', NO_ARMOR_QUERY, allowAllArmor(), { maxRarity: null, excludedPieceIds: [] }],
])('%s can be undone, also after a double tap', async (_, query, edit, change) => {
  const store = storeFor(query);
  await store.search();
  store.dispatch(edit);
  store.dispatch(edit);
  expect(store.read(selectQuery)).toEqual({ ...query, ...change });
  store.undo();
  expect(store.read(selectQuery)).toEqual(query);
});
