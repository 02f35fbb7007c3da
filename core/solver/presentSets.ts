import type { Game } from '../game/indexGame';
import { remembering } from '../remembering';
import type { ArmorSet } from '../sets/armorSet';
import type { Weapon } from '../sets/gear';
import { sideSkillCounter } from './sideSkills';
import type { Goals } from './goals';
import { addPoints } from './items';
import { DEFENSE_WEIGHT, type Entry } from './leaderboard';
import { openSlots } from './room';

function decorationIdsOf(goals: Goals, { pieces, charm }: Entry): string[] {
  const ids: string[] = [];
  for (let fit = charm.source.weaponFit; fit.decoration; fit = fit.rest!) ids.push(fit.decoration.id);
  for (const goal of goals.all) goal.missing = goal.points;
  for (const { grants } of pieces) if (grants !== null) addPoints(grants, 1);
  addPoints(charm.grants, 1);
  for (const { decoration, missing } of goals.all) {
    if (decoration) for (let left = missing; left > 0; left--) ids.push(decoration.id);
  }
  return ids;
}

/** The entries as sets. Ties are listed by their number of unrequested skills, most first. */
export function presentSets(game: Game, weapon: Weapon, goals: Goals, entries: Entry[]): ArmorSet[] {
  const countSkills = sideSkillCounter(game, weapon, goals);
  const slotsOf = remembering(openSlots);
  return entries
    .map((entry, at) => ({ entry, order: (entry.score * 256 + countSkills(entry)) * 256 + at }))
    .sort((a, b) => b.order - a.order)
    .map(({ entry }) => {
      const { score, balance, pieces, charm } = entry;
      return {
        pieceIds: pieces.map((piece) => piece.source.id),
        charm: charm.source.charm,
        decorationIds: decorationIdsOf(goals, entry),
        defense: Math.floor(score / DEFENSE_WEIGHT),
        openSlots: slotsOf(balance),
        openWeaponSlots: slotsOf(charm.source.weaponFit.balance),
      };
    });
}
