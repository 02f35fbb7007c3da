// Engines split and join a row's texts as they like, so the reader works on characters and their places.
import { between, cornersOf, distance } from './geometry';
import { fold } from './names';
import type { Point, TextLine, TextRun } from './types';

/** Folded text, with the middles of its left and right edges in the frame. */
export type Span = { text: string; start: Point; end: Point; height: number };

function glyphsOfRun({ text, box, corners }: TextRun): Span[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners?.length === 4 ? corners : cornersOf(box);
  const [start, end] = [between(topLeft, bottomLeft), between(topRight, bottomRight)];
  const height = distance(topLeft, bottomLeft);
  const characters = fold(text).split('');
  return characters.map((character, at) => ({
    text: character,
    start: between(start, end, at / characters.length),
    end: between(start, end, (at + 1) / characters.length),
    height,
  }));
}

/** A span for each character, in the engine's order. */
export const glyphsOf = (line: TextLine): Span[] =>
  (line.words?.length ? line.words : [line]).flatMap(glyphsOfRun);

export const textOf = (glyphs: readonly { text: string }[]): string =>
  glyphs.map(({ text }) => text).join('');

export const joinGlyphs = (glyphs: readonly Span[]): Span => ({
  text: textOf(glyphs),
  start: glyphs[0].start,
  end: glyphs[glyphs.length - 1].end,
  height: glyphs[0].height,
});
