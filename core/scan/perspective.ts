// How a flat panel looks from a camera, and how to work that out from a few known points.
import { distance } from './geometry';
import type { Box, Point, Size } from './types';

/** A 3 by 3 projective matrix, row by row. */
export type Perspective = readonly number[];

export const UNCHANGED: Perspective = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** A point of the frame that is known to lie at `value` on one axis of the panel. */
export type Clue = { seen: Point; axis: 'x' | 'y'; value: number; weight: number };

export function project(m: Perspective, { x, y }: Point): Point {
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}

// prettier-ignore
export const invert = ([a, b, c, d, e, f, g, h, i]: Perspective): Perspective => [
  e * i - f * h, c * h - b * i, b * f - c * e,
  f * g - d * i, a * i - c * g, c * d - a * f,
  d * h - e * g, b * g - a * h, a * e - b * d,
];

const multiply = (first: Perspective, second: Perspective): Perspective =>
  first.map((_, at) => {
    const column = at % 3;
    const row = at - column;
    return (
      second[row] * first[column] + second[row + 1] * first[column + 3] + second[row + 2] * first[column + 6]
    );
  });

/** One after the other. */
export const chain = (...steps: Perspective[]): Perspective => steps.reduce(multiply);

/** From the pixels of an image of this size to the box that it shows. */
// prettier-ignore
export const intoBox = (size: Size, box: Box): Perspective => [
  box.width / size.width, 0, box.left,
  0, box.height / size.height, box.top,
  0, 0, 1,
];

/** How long one unit across becomes, near a point. */
export const scaleAt = (m: Perspective, { x, y }: Point): number =>
  distance(project(m, { x, y }), project(m, { x: x + 1, y }));

/** The shift, turn and zoom that take two points to two others. */
export function aligning([a, b]: Point[], [toA, toB]: Point[]): Perspective {
  const [x, y, toX, toY] = [b.x - a.x, b.y - a.y, toB.x - toA.x, toB.y - toA.y];
  const cos = (x * toX + y * toY) / (x * x + y * y);
  const sin = (x * toY - y * toX) / (x * x + y * y);
  return [cos, -sin, toA.x - cos * a.x + sin * a.y, sin, cos, toA.y - sin * a.x - cos * a.y, 0, 0, 1];
}

/** How far each term is expected to stray from the guess. It holds the fit steady where clues are few. */
const LEEWAY = [0.3, 0.1, 30, 0.1, 0.3, 30, 0.0005, 0.0005];
/** A clue that misses by this many panel units counts half as much in the next round. */
const USUAL_MISS = 2;
const ROUNDS = 4;

/** Gauss-Jordan, for rows that end with their right-hand side. Normal equations need no pivoting. */
function solve(rows: number[][]): number[] {
  rows.forEach((pivot, at) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[at] / pivot[at];
      for (let column = at; column < row.length; column++) row[column] -= factor * pivot[column];
    }
  });
  return rows.map((row, at) => row[rows.length] / row[at]);
}

/** The normal equations before any clue: each term stays as it is. */
const WITHOUT_CLUES = LEEWAY.map((leeway, at) =>
  [...LEEWAY.map((_, column) => (column === at ? 1 : 0)), UNCHANGED[at]].map((term) => term / leeway ** 2),
);

/** The terms that a clue on each axis bears on, then the right-hand side. */
const COLUMNS = { x: [0, 1, 2, 6, 7, 8], y: [3, 4, 5, 6, 7, 8] };

function leastSquares(clues: readonly Clue[]): Perspective {
  const rows = WITHOUT_CLUES.map((row) => row.slice());
  clues.forEach(({ seen: { x, y }, axis, value, weight }) => {
    const columns = COLUMNS[axis];
    const terms = [x, y, 1, -value * x, -value * y, value];
    for (let at = 0; at < 5; at++) {
      const row = rows[columns[at]];
      const factor = weight * terms[at];
      for (let other = 0; other < 6; other++) row[columns[other]] += factor * terms[other];
    }
  });
  return [...solve(rows), 1];
}

/** Improves a guess from frame to panel. Clues that disagree with the rest, such as an icon read as a letter, fade. */
export function fitToClues(guess: Perspective, clues: readonly Clue[]): Perspective {
  const guessed = clues.map((clue) => ({ ...clue, seen: project(guess, clue.seen) }));
  let correction = leastSquares(guessed);
  for (let round = 1; round < ROUNDS; round++) {
    const last = correction;
    correction = leastSquares(
      guessed.map(({ seen, axis, value, weight }) => {
        const miss = (project(last, seen)[axis] - value) / USUAL_MISS;
        return { seen, axis, value, weight: weight / (1 + miss * miss) };
      }),
    );
  }
  return chain(guess, correction);
}
