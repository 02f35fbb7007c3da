// Finds detail panels from their own text, at any scale and tilt, and sorts that text into its fields.
import { sum } from '../lists';
import { between, distance, isInside } from './geometry';
import { glyphsOf, textOf, type Span } from './glyphs';
import { asName, findLabels, type Label } from './labels';
import {
  BESIDE_ARTWORK,
  CARDS,
  CHARM_NAME,
  fieldBox,
  PANEL_WIDTH,
  RARITY,
  TEXT_HEIGHT,
  type Place,
} from './layout';
import { UNREADABLE } from './names';
import { aligning, fitToClues, invert, project, type Clue, type Perspective } from './perspective';
import type { GameLanguage, Point, TextLine } from './types';

/** `nameEnd` is how far across the panel the name reaches. */
export type CardText = { name: string; nameEnd: number; level: string };
/** Folded texts, empty where nothing was recognised. */
export type PanelText = { name: string; rarity: string; cards: CardText[] };
export type Panel = { text: PanelText; toFrame: Perspective };

type Match = { span: Span; place: Place };

/** How far from its place a text may seem, in panel units: just under half the way to the next card. */
const REACH = 19;
/** A panel seen from the side is narrower than its left side suggests, so misses across count less on the right. */
const RIGHT_SLACK = 0.35;
/** A name that starts this far late has lost its beginning: "Guard" may be "Offensive Guard". */
const LATE_START = 20;
const MOST_PANELS = 3;

const edgeOf = (span: Span, place: Place): Point => (place.align === 'left' ? span.start : span.end);
const middleOf = ({ start, end }: Span): Point => between(start, end);
/** A fixed label has one place, whereas a skill's name or level could be on any card. */
const isFixed = ({ places }: Label): boolean => places.length === 1;
const isInColumn = ({ x }: Point): boolean => x >= 0 && x <= PANEL_WIDTH;

/** Whether a text would be about level, and about as high as the game's, on this panel. */
function looksRight(toPanel: Perspective, { start, end, height }: Span): boolean {
  const [from, to] = [project(toPanel, start), project(toPanel, end)];
  const size = (height * distance(from, to)) / distance(start, end) / TEXT_HEIGHT;
  return size > 0.5 && size < 2.5 && Math.abs(to.y - from.y) < 0.5 * (to.x - from.x);
}

/** The nearest label to each place that has one within reach. */
function matchLabels(toPanel: Perspective, labels: Label[], reach: number): (Match & { miss: number })[] {
  const nearest = new Map<Place, Match & { miss: number }>();
  for (const span of labels) {
    // A label's places are one above another.
    const first = span.places[0];
    const edge = project(toPanel, edgeOf(span, first));
    const across = (edge.x - first.x) * (first.align === 'right' ? RIGHT_SLACK : 1);
    if (across > reach || across < -reach) continue;
    for (const place of span.places) {
      const miss = Math.hypot(across, edge.y - place.y);
      if (miss < (nearest.get(place)?.miss ?? reach)) nearest.set(place, { span, place, miss });
    }
  }
  return [...nearest.values()];
}

const scoreOf = (toPanel: Perspective, labels: Label[]): number =>
  sum(matchLabels(toPanel, labels, REACH).map(({ miss }) => REACH - miss));

/** Any two fixed labels give a position, size and turn. The pair that explains the most comes first. */
function guessPanels(labels: Label[]): { pair: Label[]; toPanel: Perspective }[] {
  const fixed = labels.filter(isFixed);
  return fixed
    .flatMap((a, at) =>
      fixed
        .slice(0, at)
        .filter((b) => b.places[0] !== a.places[0])
        .map((b) => [a, b]),
    )
    .flatMap((pair) => {
      const toPanel = aligning(
        pair.map((label) => edgeOf(label, label.places[0])),
        pair.map(({ places }) => places[0]),
      );
      if (!pair.every((label) => looksRight(toPanel, label))) return [];
      return { pair, toPanel, score: scoreOf(toPanel, labels) };
    })
    .sort((a, b) => b.score - a.score);
}

const cluesFrom = ({ span, place }: Match): Clue[] => [
  { seen: edgeOf(span, place), axis: 'x', value: place.x, weight: BESIDE_ARTWORK.includes(place) ? 0.05 : 1 },
  { seen: span.start, axis: 'y', value: place.y, weight: 0.4 },
  { seen: span.end, axis: 'y', value: place.y, weight: 0.4 },
];

/** Each fit brings texts further from the first pair within reach of the next, until no more come. */
function fitPanel(guess: Perspective, labels: Label[]): Perspective {
  const plausible = labels.filter((label) => looksRight(guess, label));
  const fitTo = (matches: Match[]) => fitToClues(guess, matches.flatMap(cluesFrom));
  // Fixed labels come first: on a panel seen at an angle, the guess alone can be a whole card out.
  const corrected = fitTo(matchLabels(guess, plausible.filter(isFixed), 2 * REACH));
  let toPanel = scoreOf(corrected, plausible) > scoreOf(guess, plausible) ? corrected : guess;
  for (let used = 0; ;) {
    const matches = matchLabels(toPanel, plausible, REACH);
    if (matches.length <= used) return toPanel;
    toPanel = fitTo(matches);
    used = matches.length;
  }
}

function readFields(toPanel: Perspective, glyphs: Span[]): PanelText {
  const placed = glyphs
    .map((glyph) => ({ text: glyph.text, end: glyph.end, at: project(toPanel, middleOf(glyph)) }))
    .filter(({ at }) => isInColumn(at));
  const fieldAt = (place: Place) => {
    const field = fieldBox(place);
    const inside = placed.filter(({ at }) => isInside(at, field)).sort((a, b) => a.at.x - b.at.x);
    if (inside.length === 0) return { text: '', end: place.x };
    const startsLate = inside[0].at.x > place.x + LATE_START;
    const end = project(toPanel, inside[inside.length - 1].end).x;
    return { text: (startsLate ? UNREADABLE : '') + textOf(inside), end };
  };
  return {
    name: fieldAt(CHARM_NAME).text,
    rarity: fieldAt(RARITY).text,
    cards: CARDS.map(({ name, level }) => {
      const { text, end } = fieldAt(name);
      return { name: text, nameEnd: end, level: fieldAt(level).text };
    }),
  };
}

/** Every detail panel, of a charm or not, from left to right. */
export function findPanels(lines: readonly TextLine[], language: GameLanguage): Panel[] {
  const glyphsByLine = lines.map(glyphsOf);
  const glyphs = glyphsByLine.flat();
  // A lone character is more often a card's icon than a name.
  const names = glyphsByLine.filter((line) => line.length > 1).map(asName);
  const found = findLabels(glyphs, language);
  // Any line may be a skill's name, so those are too many to weigh each guess by.
  const guesses = guessPanels([...found, ...names.filter(isFixed)]);
  let labels = [...found, ...names];
  const panels: Panel[] = [];
  while (panels.length < MOST_PANELS) {
    const guess = guesses.find(({ pair }) => pair.every((label) => labels.includes(label)));
    if (!guess) break;
    const toPanel = fitPanel(guess.toPanel, labels);
    panels.push({ text: readFields(toPanel, glyphs), toFrame: invert(toPanel) });
    labels = labels.filter((label) => !isInColumn(project(toPanel, middleOf(label))));
  }
  return panels.sort((a, b) => project(a.toFrame, CHARM_NAME).x - project(b.toFrame, CHARM_NAME).x);
}
