// The rules, tried out one combination at a time. It shares no search logic with the solver.
import { pointsForLevel } from '@/core/game/skills';
import { ARMOR_PARTS } from '@/core/game/types';
import { sum } from '@/core/lists';
import { asWorn, weaponOf } from '@/core/sets/gear';

export const NO_CHARM = { skills: [], slots: [], weaponSlots: [] };

export const combinations = (lists) =>
  lists.reduce((all, list) => all.flatMap((some) => list.map((one) => [...some, one])), [[]]);

export function outfits(game, query) {
  const allowed = game.armor.filter(
    (piece) => piece.rarity <= (query.maxRarity ?? 99) && !query.excludedPieceIds.includes(piece.id),
  );
  return combinations(ARMOR_PARTS.map((part) => allowed.filter((piece) => piece.part === part))).filter(
    (pieces) => pieces.every((piece) => piece.fullSetId === pieces[0].fullSetId),
  );
}

const less = (missing, gear) =>
  missing
    .map(([id, points]) => [id, points - (gear.skills.find((own) => own.skillId === id)?.level ?? 0)])
    .filter(([, points]) => points > 0);

export const missingAfter = (game, query, gear) =>
  gear.reduce(
    less,
    query.skills.map(({ skillId, level }) => [skillId, pointsForLevel(game.skillById.get(skillId), level)]),
  );

// Every small game has the same decorations, so answers carry over.
const known = new Map();

/** The most open levels over every way to fill the slots, or -Infinity. */
function mostOpen(game, slots, missing) {
  if (missing.length === 0) return sum(slots);
  if (slots.length === 0) return -Infinity;
  const key = `${slots}|${missing}`;
  if (!known.has(key)) {
    const [slot, ...rest] = slots;
    const useful = game.decorations.filter(
      (jewel) =>
        jewel.slotLevel <= slot && jewel.skills.some((own) => missing.some(([id]) => id === own.skillId)),
    );
    const filled = useful.map((jewel) => mostOpen(game, rest, less(missing, jewel)));
    known.set(key, Math.max(slot + mostOpen(game, rest, missing), ...filled));
  }
  return known.get(key);
}

function bestOpen(game, query, pieces, charm) {
  const weapon = weaponOf(game, query);
  const missing = missingAfter(game, query, [...pieces, charm, weapon]).sort();
  const onWeapon = ([id]) => game.skillById.get(id).category === 'weapon';
  const armorSlots = [...pieces.flatMap((piece) => asWorn(piece, query).slots), ...charm.slots].sort();
  return (
    mostOpen(game, [...weapon.slots, ...charm.weaponSlots], missing.filter(onWeapon)) +
    mostOpen(
      game,
      armorSlots,
      missing.filter((entry) => !onWeapon(entry)),
    )
  );
}

export function bestRanks(game, query, charms) {
  return outfits(game, query)
    .map((pieces) => [
      sum(pieces.map((piece) => asWorn(piece, query).defense)),
      Math.max(...[NO_CHARM, ...charms].map((charm) => bestOpen(game, query, pieces, charm))),
    ])
    .filter(([, open]) => open >= 0)
    .sort((a, b) => b[0] - a[0] || b[1] - a[1])
    .slice(0, 50);
}

export const completes = (game, query, charm) =>
  outfits(game, query).some((pieces) => bestOpen(game, query, pieces, charm) >= 0);

/** Every outcome of the roll tables. */
export const allRolls = (game) =>
  game.charmRolls.flatMap(({ rarity, groupIds, slotPatterns }) =>
    combinations(groupIds.map((id) => game.charmGroupById.get(id).skills))
      .filter((skills) => new Set(skills.map((skill) => skill.skillId)).size === skills.length)
      .flatMap((skills) => slotPatterns.map((pattern) => ({ rarity, skills, ...pattern }))),
  );
