// Charms described only by what a build wants of them. The other skills may be anything.
import type { Game } from '../game/indexGame';
import { levelIn } from '../game/skills';
import { slotsCover } from '../game/slots';
import type { CharmRoll, CharmTraits, SkillLevel } from '../game/types';
import { sum } from '../lists';
import { remembering } from '../remembering';
import { positionsOf } from './rolls';

/** Every way to take at most one of the allowed entries from each position, with no skill twice. */
export function picksFrom(positions: SkillLevel[][]): SkillLevel[][] {
  const picks: SkillLevel[][] = [[]];
  for (const entries of positions) {
    for (const pick of picks.slice()) {
      // Two positions with the same group would give each pair twice, so they take its entries in order.
      const from = entries.indexOf(pick[pick.length - 1]) + 1;
      for (const entry of entries.slice(from)) {
        if (!pick.some((taken) => taken.skillId === entry.skillId)) picks.push(pick.concat(entry));
      }
    }
  }
  return picks;
}

/** The ways to pick a different skill from each list, by inclusion and exclusion. */
function distinctPicks([first, ...others]: string[][]): number {
  if (!first) return 1;
  const clashes = others.map((list, at) => {
    const shared = list.filter((skillId) => first.includes(skillId));
    return shared.length && distinctPicks(others.map((other, i) => (i === at ? shared : other)));
  });
  return first.length * distinctPicks(others) - sum(clashes);
}

/** Every way to put the wanted skills on a roll: for each position its entry, or null where it is free. */
function placements(
  positions: SkillLevel[][],
  wanted: SkillLevel[],
  accepts: (entry: SkillLevel, want: SkillLevel) => boolean,
): (SkillLevel | null)[][] {
  return wanted.reduce<(SkillLevel | null)[][]>(
    (placed, want) =>
      placed.flatMap((taken) =>
        positions.flatMap((entries, at) => {
          const entry = taken[at] ? undefined : entries.find((each) => each.skillId === want.skillId);
          return entry && accepts(entry, want) ? [taken.map((other, i) => (i === at ? entry : other))] : [];
        }),
      ),
    [positions.map(() => null)],
  );
}

/** How many outcomes of the roll tables would satisfy a wanted charm. */
function satisfyingRolls(game: Game, wanted: CharmTraits): number {
  const wantedIds = wanted.skills.map((skill) => skill.skillId);
  const counts = game.charmRolls
    .filter((roll) => roll.rarity === wanted.rarity)
    .map((roll) => {
      const patterns = roll.slotPatterns.filter(
        (pattern) =>
          slotsCover(pattern.slots, wanted.slots) && slotsCover(pattern.weaponSlots, wanted.weaponSlots),
      );
      if (patterns.length === 0) return 0;
      const positions = positionsOf(game, roll);
      const fillings = placements(positions, wanted.skills, (entry, want) => entry.level >= want.level).map(
        (taken) =>
          distinctPicks(
            positions
              .filter((_, at) => !taken[at])
              .map((entries) =>
                entries.map((entry) => entry.skillId).filter((id) => !wantedIds.includes(id)),
              ),
          ),
      );
      return patterns.length * sum(fillings);
    });
  return sum(counts);
}

/** Counts satisfying rolls, once for all charms that differ only in skills that the groups treat alike. */
export function rollCounter(game: Game): (wanted: CharmTraits) => number {
  const counts = new Map<string, number>();
  /** For each group: 0 if it lacks the skill, 1 if it gives enough of it, and a fraction otherwise. */
  const profileOf = remembering(({ skillId, level }: SkillLevel) =>
    game.charmGroups.map(({ skills }) => Math.min(levelIn(skills, skillId), level) / level).join(),
  );
  return (wanted) => {
    const key = `${wanted.rarity}|${wanted.slots}|${wanted.weaponSlots}|${wanted.skills.map(profileOf).join('|')}`;
    if (!counts.has(key)) counts.set(key, satisfyingRolls(game, wanted));
    return counts.get(key)!;
  };
}

/** One whole charm of a roll that has exactly the wanted skill levels. */
export function exampleRoll(game: Game, roll: CharmRoll, wanted: SkillLevel[]): SkillLevel[] {
  const positions = positionsOf(game, roll);
  const [taken] = placements(positions, wanted, (entry, want) => entry.level === want.level);
  positions.forEach((entries, at) => {
    taken[at] ??= entries.find((entry) => !taken.some((other) => other?.skillId === entry.skillId))!;
  });
  return taken as SkillLevel[];
}
