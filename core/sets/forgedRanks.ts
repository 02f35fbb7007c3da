import type { Game } from '../game/indexGame';
import type { ForgedCharm } from '../game/types';
import { sum, uniqueBy } from '../lists';

const RANK_NUMERAL = / [IVX]+$/;

const strength = (charm: ForgedCharm) => sum(charm.skills.map(({ level }) => level));

/** Of forged charms that are ranks of one another, only the lowest: the cheapest to craft. Sorted by name. */
export function lowestForgedRanks(game: Game, forgedIds: readonly string[]): ForgedCharm[] {
  const strongestFirst = game.forgedCharms
    .filter(({ id }) => forgedIds.includes(id))
    .sort((a, b) => strength(b) - strength(a) || b.rarity - a.rarity);
  // Of the charms with one key, uniqueBy keeps the last.
  return uniqueBy(strongestFirst, ({ name }) => name.replace(RANK_NUMERAL, '')).sort((a, b) =>
    a.name < b.name ? -1 : 1,
  );
}
