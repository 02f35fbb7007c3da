import * as fc from 'fast-check';
import { allRolls, combinations, completes, NO_CHARM, outfits } from '@/testing/solver/bruteForce';
import { fakePacing, queryFor } from '@/testing/solver/pacing';
import { smallGames, smallQueries } from '@/testing/solver/smallGame';
import { canRoll } from '../charms/rolls';
import { charmKey, charmSatisfies } from '../charms/traits';
import { wilds } from '../game/wilds';
import { uniqueBy } from '../lists';
import { lookUpCharms } from './lookUpCharms';

const forgedThatComplete = (game, query) =>
  game.forgedCharms
    .filter(({ skills }) => completes(game, query, { ...NO_CHARM, skills }))
    .map(({ id }) => id);

const isPossible = (game, query, skills) => {
  const lowered = { ...query, skills: skills.filter((skill) => skill.level > 0) };
  return (
    forgedThatComplete(game, lowered).length > 0 ||
    allRolls(game).some((charm) => completes(game, lowered, charm))
  );
};

function leastCharms(game, query) {
  const parts = allRolls(game).flatMap((charm) =>
    combinations(charm.skills.map((skill) => [[], [skill]])).map((kept) => ({
      ...charm,
      skills: kept.flat(),
    })),
  );
  const working = uniqueBy(parts, charmKey).filter((charm) => completes(game, query, charm));
  return working.filter((charm) => !working.some((other) => other !== charm && charmSatisfies(charm, other)));
}

function expectSuggestions(game, query, suggestions) {
  const rolls = allRolls(game);
  const orderOf = (charm) => [
    charm.skills.length,
    charm.rarity,
    -rolls.filter((roll) => charmSatisfies(roll, charm)).length,
  ];
  const least = leastCharms(game, query);
  const order = least.map(orderOf).sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);
  expect(suggestions.map(orderOf)).toEqual(order.slice(0, 20));
  expect(least.map(charmKey)).toEqual(expect.arrayContaining(suggestions.map(charmKey)));
  expect(uniqueBy(suggestions, charmKey)).toEqual(suggestions);
  for (const suggestion of suggestions) {
    expect(canRoll(game, { ...suggestion, skills: suggestion.exampleSkills })).toBe(true);
    expect(suggestion.exampleSkills).toEqual(expect.arrayContaining(suggestion.skills));
  }
}

function expectObstacles(game, query, { blockers, conflictIds }) {
  const expected = query.skills.flatMap((asked) => {
    const works = (level) =>
      isPossible(
        game,
        query,
        query.skills.map((each) => (each === asked ? { ...each, level } : each)),
      );
    const level = [...Array(asked.level).keys()].findLast(works);
    return level === undefined ? [] : [{ skillId: asked.skillId, level }];
  });
  expect(new Set(blockers)).toEqual(new Set(expected));
  const lost = blockers.map(
    ({ skillId, level }) => query.skills.find((each) => each.skillId === skillId).level - level,
  );
  expect(lost).toEqual(lost.toSorted());

  const conflict = query.skills.filter(({ skillId }) => conflictIds.includes(skillId));
  expect(isPossible(game, query, conflict)).toBe(blockers.length > 0);
  for (const spared of conflict) {
    expect(
      isPossible(
        game,
        query,
        conflict.filter((skill) => skill !== spared),
      ),
    ).toBe(true);
  }
}

test('on small games the suggestions, forged charms, blockers and conflicts are the true ones', async () => {
  const seen = { suggestions: 0, forgedIds: 0, blockers: 0, conflictIds: 0 };
  await fc.assert(
    fc.asyncProperty(smallGames(2), smallQueries(2, 6), async (game, query) => {
      const outcome = await lookUpCharms(game, query, fakePacing());
      expect(outcome.noArmorLeft).toBe(outfits(game, query).length === 0);
      expect(outcome.impossible).toBe(!isPossible(game, query, query.skills));
      expect(outcome.forgedIds).toEqual(forgedThatComplete(game, query));
      expectSuggestions(game, query, outcome.suggestions);
      if (outcome.impossible && !outcome.noArmorLeft) expectObstacles(game, query, outcome);
      for (const field in seen) if (outcome[field].length > 0) seen[field]++;
    }),
    { numRuns: 100 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(1);
});

test('a lookup cut short never claims that no charm exists', async () => {
  const query = queryFor({ 'attack-boost': 3, burst: 5 });
  const outcomes = [];
  for (let tickMs = 3000; tickMs > 1; tickMs *= 0.7)
    outcomes.push(await lookUpCharms(wilds, query, fakePacing(tickMs)));
  expect(outcomes[0].complete).toBe(false);
  expect(outcomes.at(-1).suggestions).not.toEqual([]);
  expect(outcomes.filter((outcome) => outcome.impossible)).toEqual([]);
});

test('the likelier charm comes first among those with as many skills and the same rarity', async () => {
  const query = queryFor({ 'master-of-the-fist': 1, 'convert-element': 1, 'self-improvement': 1 });
  const { suggestions } = await lookUpCharms(wilds, query, fakePacing());
  // Three of the four rarity 5 patterns have a level 2 slot, and two of them have two slots.
  expect(suggestions.filter((charm) => charm.rarity === 5).map((charm) => charm.slots)).toEqual([
    [2],
    [1, 1],
  ]);
});

test('of 50 skills at their highest, the conflict is impossible and can spare none', async () => {
  const skills = wilds.skills
    .filter((_, at) => at % 3 === 0)
    .slice(0, 50)
    .map(({ id, maxLevel }) => ({ skillId: id, level: maxLevel }));
  const lookUp = (some) =>
    lookUpCharms(wilds, queryFor({}, { skills: some, weaponSlots: [3, 3, 3] }), fakePacing());
  const { blockers, conflictIds } = await lookUp(skills);
  expect(blockers).toEqual([]);

  const conflict = await lookUp(skills.filter(({ skillId }) => conflictIds.includes(skillId)));
  expect(conflict.blockers.map(({ skillId }) => skillId).sort()).toEqual(conflictIds.toSorted());
  expect(conflictIds.length).toBeGreaterThan(1);
});
