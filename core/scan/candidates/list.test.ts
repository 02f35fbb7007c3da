import * as fc from 'fast-check';
import { ARTILLERY_CHARM as ARTILLERY, ATTACK_CHARM as ATTACK } from '@/testing/scanCharms';
import { canRoll, slotPatternsFor } from '../../charms/rolls';
import { charmKey, forgedSpec } from '../../charms/traits';
import { wilds } from '../../game/wilds';
import { shownReading, textKey } from './candidate';
import { addFrame, EMPTY_LIST } from './list';
import { reviewCandidates } from './review';

const valid = (charm) => ({ status: 'valid', charm });
const slotless = ({ rarity, skills }) => ({
  status: 'needsSlots',
  rarity,
  skills,
  patterns: slotPatternsFor(wilds, rarity, skills),
});
const flagged = (rarity, skills) => ({ status: 'flagged', rarity, skills, reason: 'A skill is missing' });
const twice = (panel) => [panel, panel];

/** Each frame is a panel, several panels, or null for none. */
const scan = (frames, from = EMPTY_LIST) =>
  frames.reduce(
    (list, frame) => addFrame(wilds, list, { panels: [frame ?? []].flat(), tooFar: false }),
    from,
  );
const shown = (list) => list.candidates.map(shownReading);
const review = (list, owned = []) => reviewCandidates(list.candidates, new Set(owned.map(charmKey)));
const withAnswer = (list, answer) => ({
  ...list,
  candidates: list.candidates.map((row) => ({ ...row, ...answer })),
});

const ATTACK_TWIN = { ...ATTACK, slots: [1] };
const ARTILLERY_CUT = flagged(7, ARTILLERY.skills.slice(0, 2));

describe('adding up frames', () => {
  test('a charm becomes a ticked row with its second frame, and stays one row', () => {
    expect(scan([valid(ATTACK)])).toMatchObject({ candidates: [], sight: 'unconfirmed' });
    const list = scan(twice(valid(ATTACK)));
    expect(list.sight).toBe('listed');
    expect(review(list).fresh).toEqual([ATTACK]);
    expect(scan([valid(ATTACK), null, null, null, ...twice(valid(ATTACK))], list).candidates).toBe(
      list.candidates,
    );
  });

  test('one lost frame between two readings does not start the wait again, but two do', () => {
    expect(shown(scan([valid(ATTACK), null, valid(ATTACK)]))).toEqual([valid(ATTACK)]);
    expect(shown(scan([valid(ATTACK), null, null, valid(ATTACK)]))).toEqual([]);
  });

  test("one charm's slots over the next one's skills make no row, though that rolls", () => {
    const torn = { ...ARTILLERY, slots: ATTACK.slots };
    expect(canRoll(wilds, torn)).toBe(true);
    const list = scan([...twice(valid(ATTACK)), valid(torn), ...twice(valid(ARTILLERY))]);
    expect(shown(list)).toEqual([valid(ARTILLERY), valid(ATTACK)]);
  });

  test('slots that only one frame read are asked for', () => {
    for (const frames of [
      [valid(ATTACK), slotless(ATTACK)],
      [slotless(ATTACK), valid(ATTACK)],
      [valid(ATTACK_TWIN), valid(ATTACK)],
    ]) {
      expect(shown(scan(frames))).toEqual([slotless(ATTACK)]);
    }
  });

  test('two panels in one frame are two rows, and do not vouch for each other', () => {
    expect(shown(scan([twice(valid(ATTACK))]))).toEqual([]);
    expect(shown(scan(twice([valid(ATTACK), valid(ARTILLERY)])))).toEqual([valid(ARTILLERY), valid(ATTACK)]);
  });

  test('a forged charm is a row', () => {
    const charm = forgedSpec(wilds.forgedCharms[0]);
    expect(review(scan(twice(valid(charm)))).fresh).toEqual([charm]);
  });

  test('charms that differ only in slots are two rows, and the player decides on each', () => {
    const list = scan([...twice(valid(ATTACK)), ...twice(valid(ATTACK_TWIN))]);
    expect(review(list)).toMatchObject({
      fresh: [],
      unfinished: 2,
      rows: [{ hasTwin: true }, { hasTwin: true }],
    });
    expect(review(withAnswer(list, { ticked: true })).fresh).toEqual([ATTACK, ATTACK_TWIN]);
  });

  test.each([
    ['nothing', [null]],
    ['unclear', [flagged(7, [])]],
    ['unclear', [...twice(valid(ARTILLERY)), ...twice(ARTILLERY_CUT)]],
    ['needsSlots', twice(slotless(ATTACK))],
    ['unconfirmed', [...twice(valid(ATTACK)), valid(ATTACK_TWIN)]],
    ['unconfirmed', [[valid(ATTACK)], [valid(ATTACK), valid(ARTILLERY)]]],
  ])('the sight is %s (%#)', (sight, frames) => {
    expect(scan(frames).sight).toBe(sight);
  });

  test('a panel too small to read asks the player to move closer', () => {
    expect(addFrame(wilds, EMPTY_LIST, { panels: [], tooFar: true }).sight).toBe('tooFar');
  });
});

describe('flagged rows', () => {
  test('cannot be ticked, and a panel with no skill read makes none', () => {
    const list = withAnswer(scan(twice(ARTILLERY_CUT)), { ticked: true });
    expect(review(list)).toMatchObject({ rows: [{ ticked: false }], fresh: [], unfinished: 1 });
    expect(shown(scan(twice(flagged(7, []))))).toEqual([]);
  });

  test('better frames repair the row step by step, and worse ones change nothing', () => {
    const steps = [
      flagged(null, ARTILLERY.skills.slice(0, 1)),
      ARTILLERY_CUT,
      slotless(ARTILLERY),
      valid(ARTILLERY),
    ];
    const list = steps.reduce((before, reading) => {
      const after = scan(twice(reading), before);
      expect(after.candidates).toEqual([{ id: 1, reading }]);
      return after;
    }, EMPTY_LIST);
    expect(scan(steps.flatMap(twice), list).candidates).toBe(list.candidates);
  });

  test('different scraps of one charm end as one row', () => {
    const scraps = ARTILLERY.skills.map((skill) => flagged(7, [skill]));
    expect(shown(scan([...scraps, valid(ARTILLERY)].flatMap(twice)))).toEqual([valid(ARTILLERY)]);
  });

  test('coming back to the charm later repairs its row, with a misread level too', () => {
    const [first, ...rest] = ARTILLERY.skills;
    const misread = flagged(7, [{ ...first, level: 7 }, ...rest]);
    const list = scan([misread, valid(ATTACK), valid(ARTILLERY)].flatMap(twice));
    expect(shown(list)).toEqual([valid(ARTILLERY), valid(ATTACK)]);
  });

  test('a later charm that merely shares a skill does not take the row', () => {
    const scrap = flagged(7, ARTILLERY.skills.slice(0, 1));
    expect(shown(scan([scrap, valid(ATTACK), valid(ARTILLERY)].flatMap(twice)))).toContainEqual(scrap);
  });
});

describe("the player's answers", () => {
  test('an edit stays, and neither the misread nor the true charm comes back as a row', () => {
    const edited = withAnswer(scan(twice(valid(ATTACK))), { edited: ATTACK_TWIN, ticked: true });
    const later = scan([valid(ATTACK), slotless(ATTACK), valid(ATTACK_TWIN)].flatMap(twice), edited);
    expect(later.candidates).toBe(edited.candidates);
  });

  test('slots read against the ones picked make a second row, not ticked', () => {
    const picked = withAnswer(scan(twice(slotless(ATTACK))), { edited: ATTACK_TWIN, ticked: true });
    expect(review(scan(twice(valid(ATTACK)), picked))).toMatchObject({ fresh: [ATTACK_TWIN], unfinished: 1 });
  });

  test('owned charms, and a row edited to equal another, are repeats', () => {
    const list = scan([valid(ATTACK), valid(ARTILLERY)].flatMap(twice));
    expect(review(list, [ATTACK])).toMatchObject({ fresh: [ARTILLERY], repeats: [ATTACK] });
    expect(review(withAnswer(list, { edited: ATTACK }))).toMatchObject({
      fresh: [ATTACK],
      repeats: [ATTACK],
    });
  });
});

describe('any walk through a box', () => {
  // Few skills, so that neighbours are alike and torn frames often roll.
  const groupStart = (id) => fc.constantFrom(...wilds.charmGroupById.get(id).skills.slice(0, 3));
  const anyCharm = fc
    .record({
      rarity: fc.constant(7),
      skills: fc.tuple(groupStart('g3'), groupStart('g6'), groupStart('g5')),
      slots: fc.constantFrom([1], [1, 1], [2]),
      weaponSlots: fc.constant([]),
    })
    .filter((charm) => canRoll(wilds, charm));
  const anyPanel = fc.oneof(
    anyCharm.map(valid),
    anyCharm.map(slotless),
    fc.tuple(anyCharm, fc.nat(2)).map(([{ skills }, count]) => flagged(7, skills.slice(0, count))),
  );
  const anyFrames = fc
    .array(fc.tuple(fc.option(anyPanel), fc.integer({ min: 1, max: 3 })), { maxLength: 20 })
    .map((spells) => spells.flatMap(([panel, count]) => Array(count).fill(panel)));

  function tornBetween(top, bottom, cards) {
    const charm = { ...top, skills: [...top.skills.slice(0, cards), ...bottom.skills.slice(cards)] };
    return canRoll(wilds, charm) ? valid(charm) : flagged(7, charm.skills);
  }

  test('lists just the charms in it, through torn frames and single misreads', () => {
    const visit = fc.record({ charm: anyCharm, tear: fc.nat(2), misread: fc.option(anyPanel) });
    fc.assert(
      fc.property(fc.array(visit, { minLength: 1, maxLength: 8 }), (visits) => {
        const frames = visits.flatMap(({ charm, tear, misread }, at) => [
          at > 0 ? tornBetween(visits[at - 1].charm, charm, tear) : null,
          ...twice(valid(charm)),
          misread,
          ...twice(valid(charm)),
        ]);
        const listed = shown(scan(frames)).map(({ charm }) => charm && charmKey(charm));
        expect(listed.sort()).toEqual([...new Set(visits.map(({ charm }) => charmKey(charm)))].sort());
      }),
      { numRuns: 300 },
    );
  });

  test('never ticks what only one frame read, nor two charms that differ only in slots', () => {
    fc.assert(
      fc.property(anyFrames, (frames) => {
        const list = scan(frames);
        const { fresh, repeats } = review(list);
        const timesRead = (charm) =>
          frames.filter((panel) => panel?.charm && charmKey(panel.charm) === charmKey(charm));
        for (const charm of fresh) expect(timesRead(charm).length).toBeGreaterThan(1);
        expect(new Set(fresh.map(textKey)).size).toBe(fresh.length);
        expect(new Set(list.candidates.map(({ id }) => id)).size).toBe(list.candidates.length);
        expect(repeats).toEqual([]);
      }),
    );
  });

  test('never changes a row that the player edited or unticked', () => {
    fc.assert(
      fc.property(anyFrames, anyCharm, anyFrames, (before, edited, after) => {
        const list = scan(before);
        const candidates = list.candidates.map((row) =>
          row.reading.status === 'valid' ? { ...row, ticked: false } : { ...row, edited, ticked: true },
        );
        expect(scan(after, { ...list, candidates }).candidates).toEqual(expect.arrayContaining(candidates));
      }),
    );
  });
});
