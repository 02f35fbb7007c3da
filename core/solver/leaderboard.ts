import type { ArmorPiece } from '../game/types';
import type { FittedCharm } from './charmItems';
import type { Item } from './items';
import { openLevels } from './room';
import { advance, type Frame } from './walk';

const MAX_RESULTS = 50;
/** A score is defense times this, plus open slot levels, which never reach it. */
export const DEFENSE_WEIGHT = 128;

export type Entry = { score: number; balance: number; pieces: Item<ArmorPiece>[]; charm: Item<FittedCharm> };

/** Keeps the best sets of a walk, from the highest score down. */
export function createLeaderboard() {
  const entries: Entry[] = [];
  let settledScore = Infinity;
  const scoreToEnter = () => (entries.length < MAX_RESULTS ? 0 : entries[MAX_RESULTS - 1].score + 1);

  function enter(entry: Entry) {
    let at = Math.min(entries.length, MAX_RESULTS - 1);
    for (; at > 0 && entries[at - 1].score < entry.score; at--) entries[at] = entries[at - 1];
    entries[at] = entry;
    board.floor = Math.max(board.floor, scoreToEnter());
  }

  const board = {
    entries,
    floor: 0,

    /** Takes sets from score `least` up to just below `settled`. False if none of those could enter. */
    lookBetween(least: number, settled: number): boolean {
      settledScore = settled;
      board.floor = Math.max(scoreToEnter(), least);
      return board.floor < settled;
    },

    visit(frame: Frame): boolean {
      const totals = frame.child!;
      let charm: Item | null = null;
      let score = board.floor - 1;
      let balance = 0;
      // With nothing left to choose the bound is exact, so each charm found is better than the last.
      while (advance(frame, score + 1)) {
        charm = frame.item;
        balance = totals.balance;
        score = totals.merit + openLevels(balance);
      }
      if (charm === null) return false;
      if (score < settledScore) {
        const pieces: Item[] = [];
        for (let part = frame.parent; part !== null; part = part.parent) pieces.push(part.item!);
        enter({ score, balance, pieces: pieces.reverse(), charm } as Entry);
      }
      return true;
    },
  };
  return board;
}

export type Leaderboard = ReturnType<typeof createLeaderboard>;
