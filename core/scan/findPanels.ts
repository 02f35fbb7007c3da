// Finds detail panels from their own text, at any scale and tilt, and sorts that text into its fields.
import { between, distance } from './geometry';
import { glyphsOf, joinGlyphs, textOf, type Span } from './glyphs';
import { findLabels, type Label } from './labels';
import { CARDS, CHARM_NAME, PANEL_WIDTH, RARITY, TEXT_HEIGHT, type Place } from './layout';
import { aligning, fitToClues, invert, project, type Clue, type Perspective } from './perspective';
import type { GameLanguage, Point, TextLine } from './types';

/** Folded texts, empty where nothing was recognised. */
export type PanelText = { name: string; rarity: string; cards: { name: string; level: string }[] };
export type Panel = { text: PanelText; toFrame: Perspective };

type Match = { span: Span; place: Place };

/** How far from its place a label may seem, in panel units: on a first guess, and once the tilt is known. */
const ROUGH_REACH = { left: 16, right: 50 };
const CLOSE_REACH = { left: 16, right: 19 };
const MOST_PANELS = 3;

const edgeOf = ({ span, place }: Match): Point => (place.align === 'left' ? span.start : span.end);

/** Whether a text would be about level, and about as high as the game's, on this panel. */
function looksRight(toPanel: Perspective, { start, end, height }: Span): boolean {
  const [from, to] = [project(toPanel, start), project(toPanel, end)];
  const size = (height * distance(from, to)) / distance(start, end) / TEXT_HEIGHT;
  return size > 0.5 && size < 2.5 && Math.abs(to.y - from.y) < 0.5 * (to.x - from.x);
}

/** The nearest label to each place that has one within reach. */
function matchLabels(toPanel: Perspective, labels: Label[], reach: typeof CLOSE_REACH): Match[] {
  const nearest = new Map<Place, Match & { miss: number }>();
  for (const span of labels) {
    for (const place of span.places) {
      const miss = distance(project(toPanel, edgeOf({ span, place })), place);
      if (miss < (nearest.get(place)?.miss ?? reach[place.align])) nearest.set(place, { span, place, miss });
    }
  }
  return [...nearest.values()];
}

/** Any two labels fix a panel's position, size and turn. The pair that explains the most others wins. */
function guessPanel(labels: Label[]): { toPanel: Perspective; matches: Match[] } | undefined {
  const unique = labels.filter(({ places }) => places.length === 1);
  const ends = unique.map((span) => ({ span, place: span.places[0] }));
  return ends
    .flatMap((a) => ends.filter((b) => b.place.y > a.place.y).map((b) => [a, b]))
    .map((pair) => ({ pair, toPanel: aligning(pair.map(edgeOf), [pair[0].place, pair[1].place]) }))
    .filter(({ pair, toPanel }) => pair.every(({ span }) => looksRight(toPanel, span)))
    .map(({ toPanel }) => ({ toPanel, matches: matchLabels(toPanel, unique, ROUGH_REACH) }))
    .sort((a, b) => b.matches.length - a.matches.length)[0];
}

function cluesFrom(match: Match): Clue[] {
  const { span, place } = match;
  return [
    { seen: edgeOf(match), axis: 'x', value: place.x, weight: 1 },
    { seen: between(span.start, span.end), axis: 'y', value: place.y, weight: 0.5 },
    // The ends give the row's slope, but falsely level where an engine has only upright boxes.
    { seen: span.start, axis: 'y', value: place.y, weight: 0.15 },
    { seen: span.end, axis: 'y', value: place.y, weight: 0.15 },
  ];
}

/** Gives the glyphs of the field at a place, from left to right. */
function fieldsOf(toPanel: Perspective, glyphs: Span[]): (place: Place) => Span[] {
  const placed = glyphs
    .map((glyph) => ({ glyph, at: project(toPanel, between(glyph.start, glyph.end)) }))
    .filter(({ at }) => at.x > 0 && at.x < PANEL_WIDTH);
  return ({ x, y, align }) => {
    const [from, to] = align === 'left' ? [x - 4, PANEL_WIDTH] : [x - 65, x + 3];
    return placed
      .filter(({ at }) => Math.abs(at.y - y) < 9 && at.x > from && at.x < to)
      .sort((a, b) => a.at.x - b.at.x)
      .map(({ glyph }) => glyph);
  };
}

function matchNames(toPanel: Perspective, glyphs: Span[]): Match[] {
  const fieldAt = fieldsOf(toPanel, glyphs);
  return [CHARM_NAME, ...CARDS.map(({ name }) => name)].flatMap((place) => {
    const field = fieldAt(place);
    const startsThere =
      field.length > 0 && distance(project(toPanel, field[0].start), place) < CLOSE_REACH.left;
    return startsThere ? [{ span: joinGlyphs(field), place }] : [];
  });
}

function readFields(toPanel: Perspective, glyphs: Span[]): PanelText {
  const fieldAt = fieldsOf(toPanel, glyphs);
  const textAt = (place: Place) => textOf(fieldAt(place));
  return {
    name: textAt(CHARM_NAME),
    rarity: textAt(RARITY),
    cards: CARDS.map(({ name, level }) => ({ name: textAt(name), level: textAt(level) })),
  };
}

/** Every detail panel, of a charm or not, from left to right. */
export function findPanels(lines: readonly TextLine[], language: GameLanguage): Panel[] {
  const glyphs = glyphsOf(lines);
  const panels: Panel[] = [];
  let labels = findLabels(glyphs, language);
  while (panels.length < MOST_PANELS) {
    const guess = guessPanel(labels);
    if (!guess) break;
    let { toPanel, matches } = guess;
    // Each fit brings texts further down the panel within reach of the next.
    for (let round = 0; round < 2; round++) {
      toPanel = fitToClues(guess.toPanel, matches.flatMap(cluesFrom));
      matches = [...matchLabels(toPanel, labels, CLOSE_REACH), ...matchNames(toPanel, glyphs)];
    }
    toPanel = fitToClues(guess.toPanel, matches.flatMap(cluesFrom));
    panels.push({ text: readFields(toPanel, glyphs), toFrame: invert(toPanel) });
    labels = labels.filter((label) => {
      const { x } = project(toPanel, between(label.start, label.end));
      return x < 0 || x > PANEL_WIDTH;
    });
  }
  return panels.sort((a, b) => project(a.toFrame, CHARM_NAME).x - project(b.toFrame, CHARM_NAME).x);
}
