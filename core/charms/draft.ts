// A random charm in the making. Every draft that this module returns can still become a real charm.
import type { Game } from '../game/indexGame';
import { patternKey } from '../game/slots';
import type { CharmRoll, CharmTraits, SkillLevel, SlotPattern } from '../game/types';
import { uniqueBy } from '../lists';
import { canRoll, positionsOf, slotPatternsFor } from './rolls';
import { isSamePattern } from './traits';

const SKILL_POSITIONS = [0, 1, 2];

export type SkillPick = { skillId: string; level: number | null };
type Picks = (SkillPick | null)[];

/** Null is a field not yet filled. A later field may be filled while an earlier one is not. */
export type CharmDraft = { rarity: number | null; picks: Picks; pattern: SlotPattern | null };

type SkillChoice = { skillId: string; levels: number[] };

const isWhole = (pick: SkillPick | null): pick is SkillLevel => pick !== null && pick.level !== null;

const fits = (entry: SkillLevel, pick: SkillPick | null | undefined) =>
  !pick || (entry.skillId === pick.skillId && (pick.level ?? entry.level) === entry.level);

function canFill(positions: SkillLevel[][], usedIds: string[] = []): boolean {
  return (
    positions[usedIds.length]?.some(
      ({ skillId }) => !usedIds.includes(skillId) && canFill(positions, [...usedIds, skillId]),
    ) ?? true
  );
}

function rollsFitting(game: Game, rarity: number | null, picks: Picks): CharmRoll[] {
  return game.charmRolls.filter((roll) => {
    if ((rarity ?? roll.rarity) !== roll.rarity || picks.slice(roll.groupIds.length).some(Boolean))
      return false;
    const left = positionsOf(game, roll).map((entries, at) =>
      picks[at] ? entries.filter((entry) => fits(entry, picks[at])) : entries,
    );
    // The narrowest position goes first, so that a roll which does not fit fails at once.
    return canFill(left.sort((a, b) => a.length - b.length));
  });
}

/** The skills that a position can take after the picks before it, each with its levels. */
export function skillChoices(game: Game, { rarity, picks }: CharmDraft, at: number): SkillChoice[] {
  const earlier = picks.slice(0, at);
  const levelsById = new Map<string, Set<number>>();
  for (const roll of rollsFitting(game, rarity, earlier)) {
    for (const { skillId, level } of positionsOf(game, roll)[at] ?? []) {
      if (earlier.some((pick) => pick?.skillId === skillId)) continue;
      levelsById.set(skillId, (levelsById.get(skillId) ?? new Set<number>()).add(level));
    }
  }
  return [...levelsById].map(([skillId, levels]) => ({ skillId, levels: [...levels].sort() }));
}

const sortKey = ({ slots, weaponSlots }: SlotPattern) => `${weaponSlots.length}${slots}`;

export const patternChoices = (game: Game, { rarity, picks }: CharmDraft): SlotPattern[] =>
  uniqueBy(
    rollsFitting(game, rarity, picks).flatMap((roll) => roll.slotPatterns),
    patternKey,
  ).sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

/** Whether the picks before this position are already all the skills of some charm. */
export function canEndAt(game: Game, { rarity, picks }: CharmDraft, at: number): boolean {
  const earlier = picks.slice(0, at);
  return rarity !== null && earlier.every(isWhole) && slotPatternsFor(game, rarity, earlier).length > 0;
}

const onlyOne = <Item>(items: Item[]): Item | null => (items.length === 1 ? items[0] : null);

function settlePick(game: Game, draft: CharmDraft, wanted: SkillPick | null): SkillPick | null {
  const at = draft.picks.length;
  const choices = skillChoices(game, draft, at);
  const kept = choices.find(({ skillId }) => skillId === wanted?.skillId);
  const choice = kept ?? (canEndAt(game, draft, at) ? null : onlyOne(choices));
  if (!choice) return null;
  const keptLevel = kept?.levels.find((level) => level === wanted?.level);
  return { skillId: choice.skillId, level: keptLevel ?? onlyOne(choice.levels) };
}

/** Clears each field that the fields before it rule out, and fills each that has one possible value. */
export function settleDraft(game: Game, wanted: CharmDraft): CharmDraft {
  const rarity = game.charmRarities.some((row) => row.rarity === wanted.rarity) ? wanted.rarity : null;
  const draft: CharmDraft = { rarity, picks: [], pattern: null };
  for (const at of SKILL_POSITIONS) draft.picks.push(settlePick(game, draft, wanted.picks[at]));
  const patterns = patternChoices(game, draft);
  const kept = patterns.find((pattern) => isSamePattern(pattern, wanted.pattern));
  return { ...draft, pattern: kept ?? onlyOne(patterns) };
}

/** Keeps whatever is valid of a charm that may be partial or impossible. */
export const draftOf = (game: Game, { rarity, skills = [], slots, weaponSlots }: Partial<CharmTraits>) =>
  settleDraft(game, {
    rarity: rarity ?? null,
    picks: SKILL_POSITIONS.map((at) => skills[at] ?? null),
    pattern: { slots: slots ?? [], weaponSlots: weaponSlots ?? [] },
  });

/** The first field that must still be filled, in the player's words, or null. */
export function missingField(game: Game, draft: CharmDraft): string | null {
  if (draft.rarity === null) return 'a rarity';
  for (const [at, pick] of draft.picks.entries()) {
    if (pick?.level === null) return `the level of skill ${at + 1}`;
    if (pick) continue;
    if (canEndAt(game, draft, at) && !draft.picks.slice(at).some(Boolean)) break;
    return `skill ${at + 1}`;
  }
  return draft.pattern ? null : 'the slots';
}

/** The charm, once the draft is a whole one that can roll. */
export function finishedCharm(game: Game, draft: CharmDraft): CharmTraits | null {
  const { rarity, picks, pattern } = draft;
  if (rarity === null || !pattern || missingField(game, draft)) return null;
  const charm = { rarity, skills: picks.filter(isWhole), ...pattern };
  return canRoll(game, charm) ? charm : null;
}
