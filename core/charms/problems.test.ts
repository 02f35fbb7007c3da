import * as fc from 'fast-check';
import { ATTACK_CHARM, level, makeCharms } from '@/testing/sampleRecords';
import { wilds } from '../game/wilds';
import { charmProblem, partialCharmProblem } from './problems';
import { canRoll } from './rolls';
import { forgedSpec } from './traits';

const [attack, fire, poison] = ATTACK_CHARM.skills;

test.each([
  [{ rarity: 4 }, 'Random charms have rarity 5 to 8.'],
  [
    { skills: [level('attack-boost', 3)] },
    'Attack Boost rolls only at level 1 as skill 1 of a rarity 5 charm.',
  ],
  [{ skills: [fire] }, 'Fire Resistance does not roll as skill 1 of a rarity 5 charm.'],
  [{ skills: [attack, fire, fire] }, 'Fire Resistance cannot be on a charm twice.'],
  [{ skills: [attack, fire] }, 'This charm needs skill 3.'],
  [
    { skills: [attack, level('agitator', 1), poison] },
    'No further skill rolls after Attack Boost 1 and Agitator 1. Remove skill 3.',
  ],
  [{ slots: [3, 3] }, "This charm's slots are one of: armor 1-1; armor 2; armor 2-1; armor 3."],
])('%j is explained', (change, message) => {
  expect(charmProblem(wilds, { ...ATTACK_CHARM, ...change })).toBe(message);
});

test('every forged charm is valid as it is, and not with a slot', () => {
  for (const charm of wilds.forgedCharms.map(forgedSpec)) {
    expect(charmProblem(wilds, charm)).toBeNull();
    expect(charmProblem(wilds, { ...charm, slots: [1] })).toBe('The game has no such forged charm.');
  }
});

test('a near miss has a problem exactly when it cannot roll', () => {
  const charm = fc.constantFrom(...makeCharms(200));
  fc.assert(
    fc.property(
      charm,
      charm,
      fc.nat(2),
      fc.subarray(['rarity', 'slots', 'skills']),
      (base, other, at, fields) => {
        const mixed = {
          ...other,
          skills: base.skills.map((skill, n) => (n === at ? (other.skills[n] ?? skill) : skill)),
        };
        const near = { ...base, ...Object.fromEntries(fields.map((field) => [field, mixed[field]])) };
        expect(charmProblem(wilds, near) === null).toBe(canRoll(wilds, near));
      },
    ),
    { numRuns: 500 },
  );
});

test('of a partial charm, only what is there is judged', () => {
  expect(partialCharmProblem(wilds, {})).toBeNull();
  expect(partialCharmProblem(wilds, { rarity: 5, skills: ATTACK_CHARM.skills })).toBeNull();
  expect(partialCharmProblem(wilds, { rarity: 5, skills: [fire] })).toMatch(/does not roll/);
});
