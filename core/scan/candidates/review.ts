// Which rows are ticked, and what registering them would do.
import { charmKey, type CharmSpec } from '../../charms/traits';
import { shownReading, textKey, type Candidate } from './candidate';

export type ReviewedRow = {
  candidate: Candidate;
  ticked: boolean;
  /** Another row differs only in slots. That is two charms or a misread, and only the player can tell. */
  hasTwin: boolean;
  owned: boolean;
};

type Review = {
  rows: ReviewedRow[];
  /** The ticked charms in the order scanned, split by whether an equal one is already there. */
  fresh: CharmSpec[];
  repeats: CharmSpec[];
  /** Rows that are not ticked, and not because the player said so. */
  unfinished: number;
};

function charmOf(candidate: Candidate): CharmSpec | null {
  const reading = shownReading(candidate);
  return reading.status === 'valid' ? reading.charm : null;
}

function variantsByText(candidates: readonly Candidate[]): Map<string, Set<string>> {
  const variants = new Map<string, Set<string>>();
  for (const charm of candidates.map(charmOf)) {
    if (charm) variants.set(textKey(charm), new Set(variants.get(textKey(charm))).add(charmKey(charm)));
  }
  return variants;
}

export function reviewCandidates(candidates: readonly Candidate[], ownedKeys: ReadonlySet<string>): Review {
  const variants = variantsByText(candidates);
  const rows = candidates.map((candidate): ReviewedRow => {
    const charm = charmOf(candidate);
    if (!charm) return { candidate, ticked: false, hasTwin: false, owned: false };
    const hasTwin = variants.get(textKey(charm))?.size !== 1;
    return {
      candidate,
      ticked: candidate.ticked ?? !hasTwin,
      hasTwin,
      owned: ownedKeys.has(charmKey(charm)),
    };
  });

  const fresh = new Map<string, CharmSpec>();
  const repeats: CharmSpec[] = [];
  for (const { candidate, ticked, owned } of [...rows].reverse()) {
    const charm = ticked && charmOf(candidate);
    if (!charm) continue;
    if (owned || fresh.has(charmKey(charm))) repeats.push(charm);
    else fresh.set(charmKey(charm), charm);
  }
  const unfinished = rows.filter(({ candidate, ticked }) => !ticked && candidate.ticked !== false).length;
  return { rows, fresh: [...fresh.values()], repeats, unfinished };
}
