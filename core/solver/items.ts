import type { SkillLevel } from '../game/types';
import type { Goal, Goals } from './goals';
import { EVEN, levelsIn, roomOf } from './room';
import type { Share } from './skillTally';

// Lists on the hot path are linked, because Hermes reads a field several times faster than an array element.
// It remembers where a field is by function and name, so types that meet in a loop name their fields apart.
export type Grant = { goal: Goal; points: number; more: Grant | null };

/** Puts on, or with -1 takes off, what gives these points. */
export function addPoints(grants: Grant | null, sign: 1 | -1): void {
  for (let grant = grants; grant !== null; grant = grant.more) grant.goal.missing -= sign * grant.points;
}

/** An armor piece or charm, reduced to what it does for the goals on the armor's side. */
export type Item<Source = unknown> = {
  source: Source;
  /** What it adds to a set's score whatever else is worn. */
  merit: number;
  slotRoom: number;
  /** Points that stand in for decorations. */
  grants: Grant | null;
  /** Points of goals that have no decoration, and a key that is equal when those are. */
  fixedGrants: Grant | null;
  fixedKey: number;
  /** Its room and score if none of its points is wasted. */
  mostRoom: number;
  mostScore: number;
  /** Its score if it had to hold no decoration. */
  bareScore: number;
  /** The next item to try if this one leads nowhere. */
  next: Item<Source> | null;
  /** Items that can do no better than this one, until `afterSuccess` links them in as `weaker`. */
  beaten: Item<Source> | null;
  weaker: Item<Source> | null;
  /** All of its skills, once a result has needed them. */
  shares: Share | null;
};

/** Extends a key by one goal's points. Five of them fit in a number. */
export const keyWith = (key: number, goal: Goal, points: number): number =>
  key * 512 + goal.number * 8 + points;

export function itemOf<Source>(
  goals: Goals,
  source: Source,
  skills: readonly SkillLevel[],
  slots: readonly number[],
  merit: number,
): Item<Source> {
  const slotRoom = roomOf(slots);
  let mostRoom = slotRoom;
  let grants: Grant | null = null;
  let fixedGrants: Grant | null = null;
  let fixedKey = 0;
  for (const skill of skills) {
    const goal = goals.bySkillId.get(skill.skillId);
    if (goal === undefined || goal.category === 'weapon') continue;
    const points = skill.level < goal.points ? skill.level : goal.points;
    if (goal.pointRoom > 0) {
      grants = { goal, points, more: grants };
      mostRoom += points * goal.pointRoom;
    } else {
      fixedGrants = { goal, points, more: fixedGrants };
      fixedKey = keyWith(fixedKey, goal, points);
    }
  }
  const mostScore = merit + levelsIn(mostRoom);
  return {
    source,
    merit,
    slotRoom,
    grants,
    fixedGrants,
    fixedKey,
    mostRoom,
    mostScore,
    bareScore: merit + levelsIn(slotRoom),
    next: null,
    beaten: null,
    weaker: null,
    shares: null,
  };
}

/** Whether `a` is as good as `b` in any set: its spare slots can hold the points that only `b` gives. */
function beats(a: Item, b: Item): boolean {
  let balance = EVEN + a.slotRoom - b.slotRoom;
  for (let theirs = b.grants; theirs !== null; theirs = theirs.more) {
    let ours = a.grants;
    while (ours !== null && ours.goal !== theirs.goal) ours = ours.more;
    const lacking = theirs.points - (ours === null ? 0 : ours.points);
    if (lacking > 0) balance -= lacking * theirs.goal.pointRoom;
  }
  return (balance & EVEN) === EVEN;
}

function fileUnder<Source>(winner: Item<Source>, loser: Item<Source>): void {
  loser.next = winner.beaten;
  winner.beaten = loser;
}

/** Adds an item to a list of unbeaten ones, best first. Whichever is beaten is filed under the winner. */
export function insertItem<Source>(first: Item<Source> | null, item: Item<Source>): Item<Source> {
  const { merit, mostScore } = item;
  const even = EVEN;
  // Comparing rooms first rules out most pairs without a call.
  const lessItsRoom = even - item.mostRoom;
  const plusItsRoom = even + item.mostRoom;
  let before: Item<Source> | null = null;
  let after = first;
  for (; after !== null && after.mostScore >= mostScore; after = after.next) {
    if (((after.mostRoom + lessItsRoom) & even) === even && after.merit >= merit && beats(after, item)) {
      fileUnder(after, item);
      return first!;
    }
    before = after;
  }
  let last = item;
  while (after !== null) {
    const { next } = after;
    if (((plusItsRoom - after.mostRoom) & even) === even && merit >= after.merit && beats(item, after))
      fileUnder(item, after);
    else last = last.next = after;
    after = next;
  }
  last.next = null;
  if (before === null) return item;
  before.next = item;
  return first!;
}

/** The item to try after this one led to a set: only then can the items that it beats lead to one too. */
export function afterSuccess<Source>(item: Item<Source>): Item<Source> | null {
  if (item.beaten !== null) {
    for (let loser: Item<Source> | null = item.beaten; loser !== null;) {
      const next: Item<Source> | null = loser.next;
      item.weaker = insertItem(item.weaker, loser);
      loser = next;
    }
    item.beaten = null;
    let last = item.weaker!;
    while (last.next !== null) last = last.next;
    last.next = item.next;
  }
  return item.weaker ?? item.next;
}
