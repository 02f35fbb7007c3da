// Random games small enough for a brute force, with every kind of skill and gear that the real one has.
import * as fc from 'fast-check';
import { indexGame } from '@/core/game/indexGame';
import { highToLow } from '@/core/game/slots';
import { ARMOR_PARTS } from '@/core/game/types';

const skill = (id, category, maxLevel, piecesPerLevel?) => ({
  id,
  name: id,
  category,
  maxLevel,
  piecesPerLevel,
});
const SKILLS = [
  skill('edge', 'weapon', 5),
  skill('guard', 'weapon', 3),
  skill('small', 'armor', 5),
  skill('tiny', 'armor', 2),
  skill('medium', 'armor', 3),
  skill('large', 'armor', 5),
  skill('bare', 'armor', 3),
  skill('set', 'set', 2, [2, 4]),
  skill('group', 'group', 1, [3]),
];
const WEAPON_IDS = ['edge', 'guard'];
const ARMOR_IDS = ['small', 'tiny', 'medium', 'large', 'bare'];

const jewel = (kind, slotLevel, levels) => ({
  id: `${Object.entries(levels)}@${slotLevel}`,
  kind,
  slotLevel,
  skills: Object.entries(levels).map(([skillId, level]) => ({ skillId, level })),
});
const DECORATIONS = [
  jewel('armor', 1, { small: 1 }),
  jewel('armor', 1, { tiny: 1 }),
  jewel('armor', 2, { medium: 1 }),
  jewel('armor', 3, { large: 1 }),
  jewel('weapon', 1, { edge: 1 }),
  jewel('weapon', 2, { edge: 2 }),
  jewel('weapon', 3, { edge: 3, guard: 1 }),
  jewel('weapon', 2, { guard: 1 }),
  jewel('weapon', 3, { guard: 2 }),
];
const WEAPON_OPTIONS = [
  { id: 'base', category: 'base', effect: { slots: [3, 2] } },
  { id: 'with-set', category: 'setBonus', requires: 'base', effect: { skillId: 'set', level: 1 } },
  { id: 'with-group', category: 'groupBonus', requires: 'base', effect: { skillId: 'group', level: 1 } },
];

const between = (min, max) => fc.integer({ min, max });
const slots = (maxLength) => fc.array(between(1, 3), { maxLength }).map(highToLow);
const levels = (ids, minLength, maxLength, most = 2) =>
  fc.uniqueArray(fc.record({ skillId: fc.constantFrom(...ids), level: between(1, most) }), {
    minLength,
    maxLength,
    selector: (entry) => entry.skillId,
  });
const numbered = (prefix) => (rows) => rows.map((row, at) => ({ ...row, id: `${prefix}${at}` }));

const wear = fc.record({ defense: fc.constantFrom(10, 16, 18, 20, 20), slots: slots(2) });
const piece = (part) =>
  fc
    .tuple(wear, wear, between(1, 3), levels(ARMOR_IDS, 0, 2), levels(['set', 'group'], 0, 2, 1))
    .map(([base, transcended, rarity, own, bonuses]) => ({
      ...base,
      part,
      rarity,
      transcended,
      skills: [...own, ...bonuses],
    }));

const armor = (mostPerPart) =>
  fc
    .tuple(
      fc.tuple(
        ...ARMOR_PARTS.map((part) =>
          fc.array(piece(part), { minLength: mostPerPart - 1, maxLength: mostPerPart }),
        ),
      ),
      fc.option(fc.tuple(...ARMOR_PARTS.map(piece)), { nil: [] }),
    )
    .map(([parts, fullSet]) => [...parts.flat(), ...fullSet.map((each) => ({ ...each, fullSetId: 'whole' }))])
    .map(numbered('piece'));

const pattern = fc.record({ slots: slots(2), weaponSlots: fc.constantFrom([], [], [1]) });
const roll = fc.record({
  rarity: between(5, 6),
  groupIds: fc.constantFrom(['g0', 'g1'], ['g0', 'g1', 'g2'], ['g0', 'g2', 'g2'], ['g0', 'g0', 'g1']),
  slotPatterns: fc.array(pattern, { minLength: 1, maxLength: 2 }),
});
const groups = fc
  .tuple(levels(WEAPON_IDS, 2, 2), levels(ARMOR_IDS, 3, 3), levels(ARMOR_IDS, 3, 3))
  .map((lists) => lists.map((skills) => ({ skills })))
  .map(numbered('g'));

export const smallGames = (mostPerPart) =>
  fc
    .record({
      armor: armor(mostPerPart),
      charmGroups: groups,
      charmRolls: fc.array(roll, { minLength: 1, maxLength: 3 }),
      forgedCharms: fc
        .array(fc.record({ skills: levels(ARMOR_IDS, 1, 1, 3) }), { maxLength: 2 })
        .map(numbered('forged')),
    })
    .map((tables) =>
      indexGame({
        ...tables,
        skills: SKILLS,
        decorations: DECORATIONS,
        weaponOptions: WEAPON_OPTIONS,
        weaponTypes: [],
        charmRarities: [{ rarity: 5 }, { rarity: 6 }],
      }),
    );

export const smallBoxes = fc
  .array(fc.tuple(levels([...WEAPON_IDS, ...ARMOR_IDS, 'removed'], 0, 3, 3), pattern), { maxLength: 4 })
  .map((rows) => rows.map(([skills, its]) => ({ ...its, skills, rarity: 5 })))
  .map(numbered('charm'));

export const smallQueries = (fewestSkills, mostSkills) =>
  fc.record({
    skills: fc
      .shuffledSubarray(SKILLS, { minLength: fewestSkills, maxLength: mostSkills })
      .chain((picked) =>
        fc.tuple(
          ...picked.map((each) => between(1, each.maxLevel).map((level) => ({ skillId: each.id, level }))),
        ),
      ),
    weaponMode: fc.constantFrom('fixed', 'custom'),
    weaponSlots: slots(3),
    customWeaponOptionIds: fc.subarray(['with-set', 'with-group']).map((ids) => ['base', ...ids]),
    transcended: fc.boolean(),
    maxRarity: fc.constantFrom(null, null, null, null, 2),
    excludedPieceIds: fc.subarray(['piece0', 'piece2', 'piece4'], { maxLength: 1 }),
  });
