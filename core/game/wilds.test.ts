import { sum } from '../lists';
import { MOST_POINTS_IN_A_SLOT, MOST_SKILLS_IN_A_SLOT } from '../solver/weaponFit';
import { MAX_SLOT_LEVEL, MAX_SLOTS } from './slots';
import { ARMOR_PARTS, ELEMENTS } from './types';
import { wilds } from './wilds';

const categoriesOf = (items) =>
  new Set(items.flatMap((item) => item.skills).map(({ skillId }) => wilds.skillById.get(skillId)?.category));

test.each(['skills', 'armor', 'decorations', 'charmGroups', 'forgedCharms', 'weaponTypes', 'weaponOptions'])(
  'ids in %s are unique',
  (table) => {
    expect(wilds[table].length).toBeGreaterThan(0);
    expect(new Set(wilds[table].map((row) => row.id)).size).toBe(wilds[table].length);
  },
);

test('every skill that gear names exists, at a level that it has', () => {
  const gear = [...wilds.armor, ...wilds.decorations, ...wilds.charmGroups, ...wilds.forgedCharms];
  const effects = wilds.weaponOptions.map((option) => option.effect).filter((effect) => effect.skillId);
  const broken = [...gear.flatMap((item) => item.skills), ...effects].filter(
    ({ skillId, level }) => !(level >= 1 && level <= wilds.skillById.get(skillId)?.maxLevel),
  );
  expect(broken).toEqual([]);
});

test('rolls and weapon options refer to rows that exist', () => {
  for (const roll of wilds.charmRolls) {
    expect(wilds.charmRarities.map((row) => row.rarity)).toContain(roll.rarity);
    expect(roll.groupIds.filter((id) => !wilds.charmGroupById.has(id))).toEqual([]);
  }
  const baseIds = wilds.weaponOptions.filter((option) => option.category === 'base').map(({ id }) => id);
  for (const type of wilds.weaponTypes) expect(Object.keys(type.baseNames)).toEqual(baseIds);
  for (const { requires } of wilds.weaponOptions) expect([undefined, ...baseIds]).toContain(requires);
});

test('armor has a part, five resistances and slots in range, from high to low', () => {
  for (const piece of wilds.armor) {
    expect(ARMOR_PARTS).toContain(piece.part);
    expect(piece.resist).toHaveLength(ELEMENTS.length);
    for (const slots of [piece.slots, piece.transcended.slots]) {
      expect(slots.length).toBeLessThanOrEqual(MAX_SLOTS);
      expect(slots.every((level, at) => level >= 1 && level <= (slots[at - 1] ?? MAX_SLOT_LEVEL))).toBe(true);
    }
  }
});

test('a full set has one piece for each part', () => {
  for (const { fullSetId } of wilds.armor.filter((piece) => piece.fullSetId)) {
    const parts = wilds.armor.filter((piece) => piece.fullSetId === fullSetId).map((piece) => piece.part);
    expect(parts.sort()).toEqual([...ARMOR_PARTS].sort());
  }
});

describe('what the solver relies on', () => {
  const ofKind = (kind) => wilds.decorations.filter((decoration) => decoration.kind === kind);

  test('armor gives no weapon skill, and decorations only skills of their kind', () => {
    expect(categoriesOf(wilds.armor)).not.toContain('weapon');
    expect(categoriesOf(ofKind('weapon'))).toEqual(new Set(['weapon']));
    expect(categoriesOf(ofKind('armor'))).toEqual(new Set(['armor']));
  });

  test('an armor skill has at most one decoration, which gives one level of it alone', () => {
    const skills = ofKind('armor').map((decoration) => decoration.skills);
    expect(skills.filter((list) => list.length !== 1 || list[0].level !== 1)).toEqual([]);
    expect(new Set(skills.map(([skill]) => skill.skillId)).size).toBe(skills.length);
  });

  test('no decoration gives more points or skills than the weapon search allows for', () => {
    const points = wilds.decorations.map(({ skills }) => sum(skills.map((skill) => skill.level)));
    expect(Math.max(...points)).toBeLessThanOrEqual(MOST_POINTS_IN_A_SLOT);
    const counts = wilds.decorations.map(({ skills }) => skills.length);
    expect(Math.max(...counts)).toBeLessThanOrEqual(MOST_SKILLS_IN_A_SLOT);
  });

  test('a charm group has only weapon skills or only armor skills, each once, and forged charms only armor skills', () => {
    for (const group of wilds.charmGroups) {
      expect([new Set(['weapon']), new Set(['armor'])]).toContainEqual(categoriesOf([group]));
      expect(new Set(group.skills.map((skill) => skill.skillId)).size).toBe(group.skills.length);
    }
    expect(categoriesOf(wilds.forgedCharms)).toEqual(new Set(['armor']));
  });

  test('levels and skill counts fit the keys that the solver packs them into', () => {
    expect(
      Math.max(...wilds.skills.map((skill) => skill.piecesPerLevel?.at(-1) ?? skill.maxLevel)),
    ).toBeLessThan(8);
    expect(Math.max(...wilds.armor.map((piece) => piece.skills.length))).toBeLessThanOrEqual(5);
    expect(Math.max(...wilds.charmRolls.map((roll) => roll.groupIds.length))).toBeLessThanOrEqual(3);
  });
});
