// Branch and bound over the five armor parts, as a loop over frames so that it can pause anywhere.
import type { Goals } from './goals';
import { addPoints, afterSuccess, type Item } from './items';
import type { Work } from './pacing';
import { EVEN, levelsIn, openLevels } from './room';
import type { Branch, Stage } from './stages';

/** The choice of one part, or of the charm, given all that was chosen before it. */
export type Frame = {
  parent: Frame | null;
  child: Frame | null;
  /** The slots so far, less the decorations that the missing points would take. */
  balance: number;
  /** The same in slot levels. */
  spare: number;
  /** The merit of the items so far, and their score with every slot open. */
  earned: number;
  unfilled: number;
  /** No set with these items scores more. */
  bound: number;
  branch: Branch | null;
  /** The next item to consider, and the one that is tried on. */
  cursor: Item | null;
  item: Item | null;
  /** Whether the item that is tried on has led to a set. */
  succeeded: boolean;
};

/** What a walk is for. */
export type Purpose = {
  /** The lowest score of interest. Raising it to Infinity ends the walk. */
  floor: number;
  /** Fewer where a visit has thousands of charms to try. */
  stepsToAYield: number;
  /** Tries the charms on five pieces. Returns whether the pieces that these beat are worth trying too. */
  visit(charmFrame: Frame): boolean;
};

const EVEN_LEVELS = levelsIn(EVEN);

/** Puts the totals with this item in the child frame, if some choice of the rest could then reach the floor. */
function tryOn(frame: Frame, item: Item, rest: Stage, floor: number): boolean {
  const unfilled = frame.unfilled + item.bareScore;
  if (unfilled + rest.bare < floor) return false;
  let balance = frame.balance + item.slotRoom;
  for (let grant = item.grants; grant !== null; grant = grant.more) {
    const { goal, points } = grant;
    const { missing } = goal;
    if (missing > 0) balance += (points < missing ? points : missing) * goal.pointRoom;
  }
  const hoped = balance + rest.room;
  if ((hoped & EVEN) !== EVEN) return false;
  const earned = frame.earned + item.merit;
  const spare = levelsIn(balance) - EVEN_LEVELS;
  if (earned + spare + rest.score < floor || spare + rest.levels < 0) return false;
  const bound = earned + rest.topMerit + openLevels(hoped);
  if (bound < floor) return false;

  const child = frame.child!;
  child.balance = balance;
  child.earned = earned;
  child.spare = spare;
  child.unfilled = unfilled;
  child.bound = bound;
  child.branch = rest.first;
  child.cursor = rest.first && rest.first.shelf.first;
  return true;
}

/** The first item from this one on that could reach the floor. */
function firstHopeful(frame: Frame, from: Item | null, { shelf, rest }: Branch, floor: number): Item | null {
  const even = EVEN;
  const hoped = frame.balance + rest.room;
  const scoreWanted = floor - frame.earned - frame.spare - rest.score;
  if (shelf.score < scoreWanted || ((hoped + shelf.room) & even) !== even) return null;
  if (frame.spare + shelf.levels + rest.levels < 0) return null;
  for (let item = from; item !== null; item = item.next) {
    if (
      item.mostScore >= scoreWanted &&
      ((hoped + item.mostRoom) & even) === even &&
      tryOn(frame, item, rest, floor)
    )
      return item;
  }
  return null;
}

/** Moves to the next item that could still reach the floor, and leaves the new totals in the child frame. */
export function advance(frame: Frame, floor: number): Item | null {
  let from = frame.cursor;
  for (let branch = frame.branch; branch !== null;) {
    const item = from && firstHopeful(frame, from, branch, floor);
    if (item !== null) {
      frame.branch = branch;
      frame.cursor = item.next;
      return (frame.item = item);
    }
    branch = branch.other;
    from = branch && branch.shelf.first;
  }
  return null;
}

function linkFrames(parent: Frame | null, count: number): Frame {
  const frame: Frame = {
    parent,
    child: null,
    balance: 0,
    spare: 0,
    earned: 0,
    unfilled: 0,
    bound: 0,
    branch: null,
    cursor: null,
    item: null,
    succeeded: false,
  };
  if (count > 1) frame.child = linkFrames(frame, count - 1);
  return frame;
}

/** Visits every five pieces that could reach the purpose's floor with some charm. */
export function* walk(goals: Goals, start: Stage, purpose: Purpose): Work {
  // Five parts, the charm, and a last frame for the totals.
  let frame = linkFrames(null, 7);
  frame.balance = EVEN - goals.room;
  frame.spare = -levelsIn(goals.room);
  frame.branch = start.first;
  frame.cursor = start.first!.shelf.first;

  for (let steps = 1; ; steps++) {
    let succeeded: boolean;
    if (frame.child!.child === null) {
      succeeded = purpose.visit(frame);
    } else {
      const item = advance(frame, purpose.floor);
      if (item !== null) {
        if (item.grants !== null) addPoints(item.grants, 1);
        frame = frame.child!;
        frame.succeeded = false;
        if (steps >= purpose.stepsToAYield) {
          steps = 0;
          yield;
        }
        continue;
      }
      succeeded = frame.succeeded;
    }
    if (frame.parent === null) return;
    frame = frame.parent;
    const worn = frame.item!;
    if (worn.grants !== null) addPoints(worn.grants, -1);
    if (succeeded) {
      frame.succeeded = true;
      frame.cursor = afterSuccess(worn);
    }
  }
}
