import type { Game } from '../game/indexGame';
import { levelIn } from '../game/skills';
import { sortedByTier } from '../lists';
import { remembering } from '../remembering';
import type { ArmorSet } from '../sets/armorSet';
import type { Weapon } from '../sets/gear';
import type { FittedCharm } from './charmItems';
import type { Goals } from './goals';
import { DEFENSE_WEIGHT, type Entry } from './leaderboard';
import { openSlots } from './room';
import { addShares, createTallies } from './skillTally';

/** More than any set has. */
const MOST_SKILLS = 256;

/** The entries as sets. Ties are listed by their number of unrequested skills, most first. */
export function presentSets(game: Game, weapon: Weapon, goals: Goals, entries: Entry[]): ArmorSet[] {
  const { tallyOf, sharesOf } = createTallies(game);
  for (const { skillId } of goals.all) tallyOf(skillId).needed = Infinity;
  const decorated = goals.all.flatMap(({ skillId, points, decoration }) =>
    decoration
      ? [{ tally: tallyOf(skillId), points: points + levelIn(weapon.skills, skillId), id: decoration.id }]
      : [],
  );
  const slotsOf = remembering(openSlots);

  /** The charm settles all of the weapon's side. */
  const weaponSideOf = remembering(({ charm, weaponFit }: FittedCharm) => {
    const ids: string[] = [];
    let shares = sharesOf(weapon.skills, sharesOf(charm?.skills ?? []));
    for (let fit = weaponFit; fit.decoration; fit = fit.rest!) {
      ids.push(fit.decoration.id);
      shares = sharesOf(fit.decoration.skills, shares);
    }
    return { ids, shares, open: openSlots(weaponFit.balance) };
  });

  function present({ score, balance, pieces, charm }: Entry, setNumber: number) {
    const { ids, shares, open } = weaponSideOf(charm.source);
    let skills = addShares(shares, setNumber);
    // These loops take Hermes half the time of `map` and `slice`.
    const pieceIds = ['', '', '', '', ''];
    let part = 0;
    for (const piece of pieces) {
      pieceIds[part++] = piece.source.id;
      skills += addShares((piece.shares ??= sharesOf(piece.source.skills)), setNumber);
    }
    const decorationIds: string[] = [];
    for (const id of ids) decorationIds.push(id);
    for (const { tally, points, id } of decorated) {
      for (let had = tally.setNumber === setNumber ? tally.total : 0; had < points; had++)
        decorationIds.push(id);
    }
    const set: ArmorSet = {
      pieceIds,
      charm: charm.source.charm,
      decorationIds,
      defense: Math.floor(score / DEFENSE_WEIGHT),
      openSlots: slotsOf(balance),
      openWeaponSlots: open,
    };
    return { set, rank: score * MOST_SKILLS + skills };
  }

  return sortedByTier(entries.map(present), ({ rank }) => -rank).map(({ set }) => set);
}
