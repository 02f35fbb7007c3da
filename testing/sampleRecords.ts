// Valid records in any number, the same on every run. Unit and browser tests share them.
import { nextSkills, slotPatternsFor } from '@/core/charms/rolls';
import { ARMOR_PARTS } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { EMPTY_QUERY } from '@/core/sets/query';

const CREATED_AT = Date.UTC(2026, 4, 12, 12);

/** As long as a real UUID, since tests measure the size of what is stored. */
const idOf = (kind, n) => `0000000${kind}-0000-4000-8000-${String(n).padStart(12, '0')}`;
const nth = (items, n) => items[n % items.length];
const scatter = (n, salt) => Math.imul(n + 1 + salt * 7919, 2654435761) >>> 8;

export const level = (skillId, value) => ({ skillId, level: value });

/** A rarity 5 roll. */
export const ATTACK_CHARM = {
  rarity: 5,
  skills: [level('attack-boost', 1), level('fire-resistance', 2), level('poison-resistance', 2)],
  slots: [2, 1],
  weaponSlots: [],
};

/** A suggestion that ATTACK_CHARM fulfils. */
export const ATTACK_SUGGESTION = {
  ...ATTACK_CHARM,
  skills: [level('attack-boost', 1)],
  slots: [1, 1],
  exampleSkills: ATTACK_CHARM.skills,
};

export const charmRecord = (charm, n = 0) => ({
  id: idOf('c', n),
  ...charm,
  source: 'manual',
  createdAt: CREATED_AT,
});

export const wishRecord = ({ exampleSkills, ...wanted }, n = 0) => ({
  id: idOf('b', n),
  ...wanted,
  freePositions: exampleSkills.length - wanted.skills.length,
  fromSetName: null,
  createdAt: CREATED_AT,
  obtainedAt: null,
});

function makeCharm(n) {
  const { rarity } = nth(wilds.charmRarities, n);
  const skills = [];
  for (let next = nextSkills(wilds, rarity, skills); next.length; next = nextSkills(wilds, rarity, skills)) {
    skills.push(nth(next, scatter(n, skills.length)));
  }
  return charmRecord({ rarity, skills, ...nth(slotPatternsFor(wilds, rarity, skills), scatter(n, 3)) }, n);
}

export const makeCharms = (count) => Array.from({ length: count }, (_, n) => makeCharm(n));

const piecesByPart = ARMOR_PARTS.map((part) =>
  wilds.armor.filter((piece) => piece.part === part && !piece.fullSetId),
);
const armorJewels = wilds.decorations.filter(({ kind, slotLevel }) => kind === 'armor' && slotLevel === 1);

/** Each piece's slots but its first hold a decoration, and the query asks for what the pieces give. */
function makeSavedSet(n) {
  const pieces = piecesByPart.map((choices, part) => nth(choices, scatter(n, part)));
  const charm = makeCharm(n);
  const { source, createdAt, ...snapshot } = charm;
  const skillIds = pieces
    .flatMap((piece) => piece.skills.map((skill) => skill.skillId))
    .filter((id) => wilds.skillById.get(id).category === 'armor');
  return {
    id: idOf('a', n),
    name: `Set ${n + 1}`,
    createdAt,
    pieceIds: pieces.map((piece) => piece.id),
    charm: snapshot,
    decorationIds: pieces
      .flatMap((piece) => piece.slots.slice(1))
      .map((_, at) => nth(armorJewels, scatter(n, at)).id),
    defense: pieces.reduce((total, piece) => total + piece.defense, 0),
    openSlots: [...pieces.flatMap((piece) => piece.slots.slice(0, 1)), ...charm.slots].sort().reverse(),
    openWeaponSlots: [3, 1, ...charm.weaponSlots],
    query: { ...EMPTY_QUERY, weaponSlots: [3, 1], skills: [...new Set(skillIds)].map((id) => level(id, 1)) },
  };
}

/** Set n wears charm n of `makeCharms`. */
export const makeSavedSets = (count) => Array.from({ length: count }, (_, n) => makeSavedSet(n));
