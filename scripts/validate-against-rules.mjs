// Holds `npm run validate` to the reference rules, on real rolls and on charms one step away from one.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import * as fc from 'fast-check';

const CHARMS_A_ROLL = 100;

const [rulesFile, charmsFile] = process.argv.slice(2);
const { canRoll, groups, rolls } = await import(pathToFileURL(rulesFile).href);

const drawnFrom = ({ rarity, groupIds, slotPatterns }) =>
  fc
    .tuple(
      fc.constantFrom(...slotPatterns),
      ...groupIds.map((id) => fc.constantFrom(...groups.get(id).skills)),
    )
    .map(([pattern, ...skills]) => ({ rarity, skills, ...pattern }));

const nearMisses = (charm, other) => [
  { ...charm, rarity: other.rarity },
  { ...charm, slots: other.slots },
  { ...charm, weaponSlots: other.weaponSlots },
  { ...charm, skills: charm.skills.slice(0, -1) },
  { ...charm, skills: charm.skills.toReversed() },
  { ...charm, skills: [...charm.skills, other.skills[0]] },
  ...charm.skills.flatMap((skill, at) =>
    [other.skills[0], ...[-1, 1].map((step) => ({ ...skill, level: skill.level + step }))].map((changed) => ({
      ...charm,
      skills: charm.skills.with(at, changed),
    })),
  ),
];

const anyRoll = fc.oneof(...rolls.map(drawnFrom));
const charms = rolls
  .flatMap((roll, seed) => fc.sample(fc.tuple(drawnFrom(roll), anyRoll), { seed, numRuns: CHARMS_A_ROLL }))
  .flatMap(([charm, other]) => [charm, ...nearMisses(charm, other)]);

fs.writeFileSync(charmsFile, JSON.stringify(charms));
const lines = execFileSync('npm', ['run', '-s', 'validate', '--', charmsFile], {
  encoding: 'utf8',
  maxBuffer: Infinity,
}).split('\n');

const wrong = charms.filter((charm, at) => lines[at] !== JSON.stringify({ valid: canRoll(charm) }));
for (const charm of wrong.slice(0, 10)) console.error(`Judged wrongly: ${JSON.stringify(charm)}`);
console.log(
  `${charms.length - wrong.length} of ${charms.length} judged rightly; ${charms.filter(canRoll).length} can roll`,
);
process.exitCode = wrong.length > 0 ? 1 : 0;
