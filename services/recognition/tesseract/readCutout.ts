import { chain, intoBox, type Perspective } from '@/core/scan/perspective';
import { warp, type Plane } from '@/core/scan/plane';
import type { Box } from '@/core/scan/types';
import type Tesseract from 'tesseract.js';

/** One run of text: an upright box, and the way from its coordinates to the picture's. */
export type Cutout = { box: Box; toPicture: Perspective };

/** How the text is shown to tesseract: its height in pixels, how much it is widened, and how thin its strokes are made. */
export type Look = { height: number; stretch: number; gamma: number };

export const PLAIN_LOOK: Look = { height: 32, stretch: 1, gamma: 1 };

const MARGIN = 10;

/** Black text on white at full contrast, as a PGM file. */
function toImage({ width, height, values }: Plane, gamma: number): Uint8Array {
  const sorted = values.slice().sort();
  const [paper, full] = [0.6, 0.99].map((share) => sorted[Math.floor(sorted.length * share)]);
  const header = [...`P5 ${width} ${height} 255\n`].map((character) => character.charCodeAt(0));
  const bytes = new Uint8ClampedArray(header.length + values.length);
  bytes.set(header);
  bytes.set(
    values.map((value) => 255 - 255 * Math.max(0, (value - paper) / (full - paper)) ** gamma),
    header.length,
  );
  return new Uint8Array(bytes);
}

export async function readCutout(
  engine: Tesseract.Scheduler,
  ink: Plane,
  { box, toPicture }: Cutout,
  look: Look,
) {
  const text = {
    width: Math.ceil((look.stretch * look.height * box.width) / box.height),
    height: look.height,
  };
  const size = { width: text.width + 2 * MARGIN, height: text.height + 2 * MARGIN };
  const toText = intoBox(size, { ...size, left: -MARGIN, top: -MARGIN });
  const line = warp(ink, chain(toText, intoBox(text, box), toPicture), size);
  const image = toImage(line, look.gamma);
  // Tesseract takes any bytes, though its types ask for Node's.
  const { data } = await engine.addJob('recognize', image as Buffer);
  return { text: data.text.trim(), confidence: data.confidence };
}
