import type { ArmorPiece } from '../game/types';
import type { FittedCharm } from './charmItems';
import type { Item } from './items';
import { advance, type Frame } from './walk';

const MAX_RESULTS = 50;
/** A score is defense times this, plus open slot levels, which never reach it. */
export const DEFENSE_WEIGHT = 128;

export type Entry = {
  score: number;
  balance: number;
  pieces: Item<ArmorPiece>[];
  charm: Item<FittedCharm>;
  /** The entry in the next higher place. */
  above: Entry | null;
};

function piecesBefore(charmFrame: Frame) {
  const legs = charmFrame.parent!;
  const waist = legs.parent!;
  const arms = waist.parent!;
  const chest = arms.parent!;
  return [chest.parent!.item, chest.item, arms.item, waist.item, legs.item];
}

/** Keeps the best sets of a walk. */
export function createLeaderboard() {
  // The last place is a stand-in, below every set.
  const bottom = { above: null } as Entry;
  let size = 0;
  let settledScore = Infinity;

  function enter(entry: Entry) {
    let below = bottom;
    while (below.above !== null && below.above.score < entry.score) below = below.above;
    entry.above = below.above;
    below.above = entry;
    if (size < MAX_RESULTS) size++;
    else bottom.above = bottom.above!.above;
    if (size === MAX_RESULTS) board.lookBetween(board.floor, settledScore);
  }

  const board = {
    floor: 0,
    stepsToAYield: 48,

    /** From the first place down. */
    entries(): Entry[] {
      const entries: Entry[] = [];
      for (let entry = bottom.above; entry !== null; entry = entry.above) entries.push(entry);
      return entries.reverse();
    },

    /** Takes sets from score `least` up to just below `settled`. False if none of those could enter. */
    lookBetween(least: number, settled: number): boolean {
      const floor = Math.max(least, size < MAX_RESULTS ? 0 : bottom.above!.score + 1);
      settledScore = settled;
      board.floor = floor < settled ? floor : Infinity;
      return floor < settled;
    },

    visit(frame: Frame): boolean {
      let charm = advance(frame, board.floor);
      if (charm === null) return false;
      // With nothing left to choose the bound is the score, so each charm found is better than the last.
      const totals = frame.child!;
      while (totals.bound < frame.bound && advance(frame, totals.bound + 1)) charm = frame.item;
      const { bound: score, balance } = totals;
      if (score < settledScore)
        enter({ score, balance, pieces: piecesBefore(frame), charm, above: null } as Entry);
      return true;
    },
  };
  return board;
}

export type Leaderboard = ReturnType<typeof createLeaderboard>;
