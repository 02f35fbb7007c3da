// The list that adds up over frames.
import type { Game } from '../../game/indexGame';
import type { FrameReading, PanelReading } from '../types';
import { agreedPart } from './agreement';
import { shownReading, type Candidate } from './candidate';
import { alreadyHolds, isRepairedBy } from './matching';

/** One bad frame between two good ones does not make the player wait again. */
const FRAMES_REMEMBERED = 2;

/** What the camera has in front of it, which decides the hint. */
export type Sight = 'nothing' | 'tooFar' | 'unconfirmed' | 'unclear' | 'needsSlots' | 'listed';

export type CandidateList = {
  /** Newest first. */
  candidates: Candidate[];
  nextId: number;
  recentFrames: PanelReading[][];
  /** The rows that may be of the charm now in view. */
  nearbyIds: number[];
  sight: Sight;
};

export const EMPTY_LIST: CandidateList = {
  candidates: [],
  nextId: 1,
  recentFrames: [],
  nearbyIds: [],
  sight: 'nothing',
};

/** Adds a row, repairs one or changes nothing, and gives the row that now holds the reading. */
function place(list: CandidateList, reading: PanelReading): [CandidateList, Candidate] {
  const { candidates, nextId, nearbyIds } = list;
  const holder = candidates.find((row) => alreadyHolds(row, reading, nearbyIds.includes(row.id)));
  const outdated = candidates.filter((row) => isRepairedBy(row, reading, nearbyIds.includes(row.id)));
  if (holder && outdated.length === 0) return [list, holder];

  const row = holder ?? { ...(outdated[0] ?? { id: nextId }), reading };
  const others = candidates.filter((other) => other !== holder && !outdated.includes(other));
  return [{ ...list, candidates: [row, ...others], nextId: Math.max(nextId, row.id + 1) }, row];
}

function sightOf({ panels, tooFar }: FrameReading, row: Candidate | null): Sight {
  // With two panels in view, the charm under the cursor is the one on the right.
  const panel: PanelReading | undefined = panels[panels.length - 1];
  const isClear = panel && panel.status !== 'flagged';
  if (isClear && row && shownReading(row).status === 'valid') return 'listed';
  if (tooFar) return 'tooFar';
  if (!panel) return 'nothing';
  if (!isClear) return 'unclear';
  return row && panel.status === 'needsSlots' ? 'needsSlots' : 'unconfirmed';
}

/** `candidates` stays the same array unless a row was added or repaired. */
export function addFrame(game: Game, before: CandidateList, frame: FrameReading): CandidateList {
  const earlier = before.recentFrames.flat();
  let list = earlier.length > 0 ? before : { ...before, nearbyIds: [] };
  let lastRow: Candidate | null = null;
  for (const panel of frame.panels) {
    const reading = agreedPart(game, panel, earlier);
    lastRow = null;
    if (!reading) continue;
    const [placed, row] = place(list, reading);
    // Slots still in doubt may be another charm's, so the player is not told to move on.
    if (reading === panel) lastRow = row;
    const { id } = row;
    const stillNearby = reading.status === 'flagged' ? list.nearbyIds.filter((other) => other !== id) : [];
    list = { ...placed, nearbyIds: [...stillNearby, id] };
  }
  const recentFrames = [...before.recentFrames, frame.panels].slice(-FRAMES_REMEMBERED);
  return { ...list, recentFrames, sight: sightOf(frame, lastRow) };
}
