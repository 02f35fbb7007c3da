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
  merit: number;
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
  /** Tries the charms on five pieces. Returns whether the pieces that these beat are worth trying too. */
  visit(charmFrame: Frame): boolean;
};

const STEPS_TO_A_YIELD = 32;
const EVEN_LEVELS = levelsIn(EVEN);

/** Moves to the next item that could still reach the floor, and leaves the new totals in the child frame. */
export function advance(frame: Frame, floor: number): Item | null {
  const even = EVEN;
  const levels = levelsIn(frame.balance) - EVEN_LEVELS;
  let item = frame.cursor;
  for (let branch = frame.branch; branch !== null;) {
    const { shelf, rest } = branch;
    const hoped = frame.balance + rest.room;
    const scoreWanted = floor - frame.merit - levels - rest.score;
    if (
      ((hoped + shelf.room) & even) === even &&
      shelf.score >= scoreWanted &&
      levels + shelf.levels + rest.levels >= 0
    ) {
      for (; item !== null; item = item.next) {
        if (((hoped + item.mostRoom) & even) !== even || item.mostScore < scoreWanted) continue;
        let room = item.slotRoom;
        for (let grant = item.grants; grant !== null; grant = grant.next) {
          const { goal } = grant;
          if (goal.missing > 0)
            room += (grant.points < goal.missing ? grant.points : goal.missing) * goal.room;
        }
        if (((hoped + room) & even) !== even) continue;
        const gained = levelsIn(room);
        if (item.merit + gained < scoreWanted || levels + gained + rest.levels < 0) continue;
        const merit = frame.merit + item.merit;
        if (merit + rest.merit + openLevels(hoped + room) < floor) continue;

        const child = frame.child!;
        child.balance = frame.balance + room;
        child.merit = merit;
        child.branch = rest.first;
        child.cursor = rest.first && rest.first.shelf.first;
        frame.branch = branch;
        frame.cursor = item.next;
        return (frame.item = item);
      }
    }
    branch = branch.next;
    item = branch && branch.shelf.first;
  }
  return null;
}

function linkFrames(parent: Frame | null, count: number): Frame {
  const frame: Frame = {
    parent,
    child: null,
    balance: 0,
    merit: 0,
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
  frame.branch = start.first;
  frame.cursor = start.first!.shelf.first;

  for (let steps = 1; ; steps++) {
    let succeeded: boolean;
    if (frame.child!.child === null) {
      succeeded = purpose.visit(frame);
    } else {
      const item = advance(frame, purpose.floor);
      if (item !== null) {
        addPoints(item.grants, 1);
        frame = frame.child!;
        frame.succeeded = false;
        if (steps >= STEPS_TO_A_YIELD) {
          steps = 0;
          yield;
        }
        continue;
      }
      succeeded = frame.succeeded;
    }
    if (frame.parent === null) return;
    frame = frame.parent;
    addPoints(frame.item!.grants, -1);
    if (succeeded) {
      frame.succeeded = true;
      frame.cursor = afterSuccess(frame.item!);
    }
  }
}
