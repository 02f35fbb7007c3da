import type { Game } from '../game/indexGame';
import { UNKNOWN_ITEM } from '../game/skills';
import { highToLow, patternKey, slotsCover } from '../game/slots';
import type { CharmTraits, ForgedCharm, SlotPattern } from '../game/types';

/** A random charm, or the forged one that `forgedId` names. */
export type CharmSpec = CharmTraits & { forgedId?: string };

export const forgedSpec = ({ id, rarity, skills }: ForgedCharm): CharmSpec => ({
  forgedId: id,
  rarity,
  skills,
  slots: [],
  weaponSlots: [],
});

export function charmName(game: Game, { forgedId, rarity }: CharmSpec): string {
  const titled = forgedId
    ? game.forgedCharmById.get(forgedId)
    : game.charmRarities.find((row) => row.rarity === rarity);
  return titled?.name ?? UNKNOWN_ITEM;
}

/** Equal for charms that do the same, whatever the order of their skills. */
export function charmKey(charm: CharmTraits): string {
  const skills = charm.skills.map(({ skillId, level }) => `${skillId}:${level}`).sort();
  return `${charm.rarity}|${skills}|${patternKey(charm)}`;
}

/** Whether a charm has the wanted rarity, and the wanted skills and slots or better. */
export const charmSatisfies = (charm: CharmTraits, wanted: CharmTraits): boolean =>
  charm.rarity === wanted.rarity &&
  wanted.skills.every((want) =>
    charm.skills.some((skill) => skill.skillId === want.skillId && skill.level >= want.level),
  ) &&
  slotsCover(charm.slots, wanted.slots) &&
  slotsCover(charm.weaponSlots, wanted.weaponSlots);

/** Equal keys, tested so that thousands of other charms are ruled out without building one. */
export const isSameCharm = (a: CharmTraits, b: CharmTraits): boolean =>
  charmSatisfies(a, b) && charmKey(a) === charmKey(b);

/** A charm without its id or any other field of the record that holds it. */
export const specOf = ({ forgedId, rarity, skills, slots, weaponSlots }: CharmSpec): CharmSpec => ({
  ...(forgedId && { forgedId }),
  rarity,
  skills: skills.map(({ skillId, level }) => ({ skillId, level })),
  slots: highToLow(slots),
  weaponSlots: highToLow(weaponSlots),
});

export const isSamePattern = (a: SlotPattern, b: SlotPattern | null): boolean =>
  b !== null && patternKey(a) === patternKey(b);
