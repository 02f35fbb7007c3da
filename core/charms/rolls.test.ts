import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { patternKey } from '../game/slots';
import { wilds } from '../game/wilds';
import { canRoll, nextSkills, positionsOf, slotPatternsFor } from './rolls';

const [attack, fire, poison] = ATTACK_CHARM.skills;

test('the tables give 1,635,172 distinct charms', () => {
  const skillLevelIds = new Map();
  const idOf = ({ skillId, level }) => {
    const key = `${skillId}:${level}`;
    if (!skillLevelIds.has(key)) skillLevelIds.set(key, skillLevelIds.size + 1);
    return skillLevelIds.get(key);
  };
  const skillSetsByShape = new Map();
  for (const roll of wilds.charmRolls) {
    const combinations = positionsOf(wilds, roll)
      .map((entries) => entries.map((entry) => ({ ...entry, id: idOf(entry) })))
      .reduce(
        (lists, entries) =>
          lists.flatMap((list) =>
            entries
              .filter((entry) => list.every((pick) => pick.skillId !== entry.skillId))
              .map((entry) => [...list, entry]),
          ),
        [[]],
      )
      .map((list) => list.sort((a, b) => a.id - b.id).reduce((code, { id }) => code * 1000 + id, 0));
    for (const pattern of roll.slotPatterns) {
      const shape = `${roll.rarity} ${patternKey(pattern)}`;
      const skillSets = skillSetsByShape.get(shape) ?? new Set();
      combinations.forEach((code) => skillSets.add(code));
      skillSetsByShape.set(shape, skillSets);
    }
  }
  expect([...skillSetsByShape.values()].reduce((count, skillSets) => count + skillSets.size, 0)).toBe(
    1_635_172,
  );
});

test('a charm from the tables rolls, with its slots in any order', () => {
  expect(canRoll(wilds, ATTACK_CHARM)).toBe(true);
  expect(canRoll(wilds, { ...ATTACK_CHARM, slots: [1, 2] })).toBe(true);
});

test.each(
  Object.entries({
    'another rarity': { rarity: 7 },
    'a level above the table': { skills: [level('attack-boost', 2), fire, poison] },
    'a level below the table': { skills: [attack, fire, level('poison-resistance', 1)] },
    'its skills out of order': { skills: [fire, attack, poison] },
    'a skill twice': { skills: [attack, fire, fire] },
    'a skill too few': { skills: [attack, fire] },
    'a skill too many': { skills: [attack, fire, poison, level('ice-resistance', 2)] },
    'no skills': { skills: [] },
    'slots of another row': { slots: [1] },
    'a weapon slot': { weaponSlots: [1] },
  }),
)('the same charm with %s does not', (_, change) => {
  expect(canRoll(wilds, { ...ATTACK_CHARM, ...change })).toBe(false);
});

test('slots depend on the row, not only on the rarity', () => {
  const slotsAfter = (third) =>
    slotPatternsFor(wilds, 7, [level('attack-boost', 2), level('guard', 1), third]).map(({ slots }) => slots);
  expect(slotsAfter(level('earplugs', 1))).toEqual([[1, 1], [2], [3]]);
  expect(slotsAfter(level('fire-resistance', 3))).toEqual([[1], [1, 1], [2]]);
});

test('a skill that was picked cannot come next', () => {
  const next = nextSkills(wilds, 5, [attack, fire]);
  expect(next).toContainEqual(poison);
  expect(next).not.toContainEqual(fire);
});
