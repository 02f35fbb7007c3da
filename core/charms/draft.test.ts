import * as fc from 'fast-check';
import { ATTACK_CHARM, level, makeCharms } from '@/testing/sampleRecords';
import { indexGame } from '../game/indexGame';
import { wilds } from '../game/wilds';
import {
  canEndAt,
  draftOf,
  finishedCharm,
  missingField,
  patternChoices,
  settleDraft,
  skillChoices,
} from './draft';
import { canRoll, nextSkills } from './rolls';
import { specOf } from './traits';

const [attack, fire, poison] = ATTACK_CHARM.skills;
const whole = draftOf(wilds, ATTACK_CHARM);

const nth = (items, n) => items[n % items.length];
const withPick = (draft, at, pick) =>
  settleDraft(wilds, { ...draft, picks: draft.picks.map((other, n) => (n === at ? pick : other)) });
const offered = (draft, at) =>
  skillChoices(wilds, draft, at).flatMap(({ skillId, levels }) => levels.map((n) => level(skillId, n)));

test('every real charm is kept whole', () => {
  for (const charm of makeCharms(300))
    expect(finishedCharm(wilds, draftOf(wilds, charm))).toEqual(specOf(charm));
});

test('each list offers exactly what the tables let come next', () => {
  const keys = (entries) => entries.map((entry) => `${entry.skillId}:${entry.level}`).sort();
  for (const charm of makeCharms(60)) {
    for (const at of [0, 1, 2]) {
      const next = nextSkills(wilds, charm.rarity, charm.skills.slice(0, at));
      expect(keys(offered(draftOf(wilds, charm), at))).toEqual(keys(next));
    }
  }
});

test('after any taps in any order, filling in what is asked for ends in a real charm', () => {
  function tapField(draft, field, n) {
    if (field === 'rarity') return settleDraft(wilds, { ...draft, rarity: 5 + (n % 4) });
    if (field === 'slots')
      return settleDraft(wilds, { ...draft, pattern: nth(patternChoices(wilds, draft), n) });
    const pick = nth(offered(draft, field), n);
    if (!pick) return draft;
    const next = withPick(draft, field, pick);
    expect(next.picks.slice(0, field + 1)).toEqual([...draft.picks.slice(0, field), pick]);
    return next;
  }
  const fieldNamed = (words) => /rarity|slots/.exec(words)?.[0] ?? Number(words.slice(-1)) - 1;
  const taps = fc.array(fc.tuple(fc.constantFrom('rarity', 0, 1, 2, 'slots'), fc.nat()));
  fc.assert(
    fc.property(taps, fc.nat(), (list, n) => {
      let draft = list.reduce((before, [field, pick]) => tapField(before, field, pick), draftOf(wilds, {}));
      for (let left = 5; left > 0 && missingField(wilds, draft); left--) {
        draft = tapField(draft, fieldNamed(missingField(wilds, draft)), n);
      }
      expect(canRoll(wilds, finishedCharm(wilds, draft))).toBe(true);
    }),
    { numRuns: 300 },
  );
});

describe('changing an earlier pick clears only what it rules out', () => {
  test('nothing, when the rest still rolls', () => {
    expect(withPick(whole, 0, level('guard', 1))).toEqual({
      ...whole,
      picks: [level('guard', 1), fire, poison],
    });
  });

  test('a level alone, when the skill rolls at others', () => {
    const draft = settleDraft(wilds, { ...draftOf(wilds, { rarity: 5, skills: [attack] }), rarity: 7 });
    expect(draft.picks[0]).toEqual({ skillId: 'attack-boost', level: null });
    expect(missingField(wilds, draft)).toBe('the level of skill 1');
  });

  test('skill 2 alone, when skill 3 and the slots still roll', () => {
    const skills = [attack, level('guard', 1), level('fire-resistance', 3)];
    const before = draftOf(wilds, { rarity: 6, skills, slots: [2], weaponSlots: [] });
    expect(withPick(before, 0, level('guard', 1))).toEqual({
      ...before,
      picks: [skills[1], null, skills[2]],
    });
  });

  test('skill 3, when skill 2 now ends the charm', () => {
    const draft = withPick(whole, 1, level('agitator', 1));
    expect(finishedCharm(wilds, draft)).toEqual({ ...ATTACK_CHARM, skills: [attack, level('agitator', 1)] });
    expect(canEndAt(wilds, draft, 2)).toBe(true);
  });
});

test('what is valid of a misread charm is kept', () => {
  expect(draftOf(wilds, { rarity: 9, skills: [attack, level('nothing', 1), poison], slots: [3, 3] })).toEqual(
    {
      rarity: null,
      picks: [attack, null, poison],
      pattern: null,
    },
  );
});

test('a field with one possible value fills itself in', () => {
  const game = indexGame({
    ...wilds,
    charmGroups: [{ id: 'only', skills: [attack] }],
    charmRolls: [{ rarity: 5, groupIds: ['only'], slotPatterns: [{ slots: [2], weaponSlots: [] }] }],
  });
  expect(finishedCharm(game, draftOf(game, { rarity: 5 }))).toEqual({
    rarity: 5,
    skills: [attack],
    slots: [2],
    weaponSlots: [],
  });
});
