// Two passes: a rough one over the picture finds the panels, and a careful one reads their fields.
import { wilds } from '@/core/game/wilds';
import { cropAround } from '@/core/scan/cropAround';
import { findPanels, type Panel } from '@/core/scan/findPanels';
import { boxAround, cornersOf } from '@/core/scan/geometry';
import { chain, intoBox, project, UNCHANGED } from '@/core/scan/perspective';
import { luma, planeOf } from '@/core/scan/plane';
import type { GameLanguage, Pixels, TextLine } from '@/core/scan/types';
import { vocabularyOf, type Vocabulary } from '@/core/scan/vocabulary';
import type Tesseract from 'tesseract.js';
import { asFrame, cropPixels } from './cropPixels';
import { AROUND_FIELDS, cutField, ZOOM } from './cutField';
import { findRuns } from './findRuns';
import { inkOf } from './ink';
import { PLAIN_LOOK, readCutout, type Cutout, type Look } from './readCutout';
import { FIELDS, readField } from './readField';

/** Larger pictures are shrunk to this many pixels. It keeps a 1080p screenshot's text legible. */
const MOST_PIXELS = 1600 * 900;
/** Out of 100. Below it, a rough reading is an icon or an ornament. */
const LEAST_CONFIDENCE = 40;
const FAINT_SHARE = 0.3;

/** The brightest channel counts too, or a dark blue rarity would vanish. */
const lightness = (red: number, green: number, blue: number) =>
  (luma(red, green, blue) + Math.max(red, green, blue)) / 2;

function lineAt({ box, toPicture }: Cutout, text: string): TextLine {
  const corners = cornersOf(box).map((corner) => project(toPicture, corner));
  return { text, box: boxAround(corners), corners };
}

function readRoughly(engine: Tesseract.Scheduler, picture: Pixels): Promise<TextLine[]> {
  const whole = { left: 0, top: 0, width: picture.width, height: picture.height };
  const shrink = Math.sqrt(MOST_PIXELS / (picture.width * picture.height));
  const shrunk = shrink < 1 ? cropPixels(picture, whole, Math.ceil(picture.width * shrink)) : picture;
  const ink = inkOf(planeOf(shrunk, lightness));
  return Promise.all(
    findRuns(ink).map(async (run) => {
      const { text, confidence } = await readCutout(engine, ink, run, PLAIN_LOOK);
      const toPicture = chain(run.toPicture, intoBox(ink, whole));
      return lineAt({ ...run, toPicture }, confidence >= LEAST_CONFIDENCE ? text : '');
    }),
  );
}

/** From the picture's own pixels, since the rough pass may have shrunk it. */
async function readPanel(
  engine: Tesseract.Scheduler,
  picture: Pixels,
  { text: rough, toFrame }: Panel,
  vocabulary: Vocabulary,
): Promise<TextLine[]> {
  const crop = await cropAround(asFrame(picture), toFrame, AROUND_FIELDS, ZOOM);
  if (!crop) return [];
  const light = planeOf(crop.pixels, lightness);
  const cuts = FIELDS.flatMap((field) => {
    const cut = cutField(light, crop.toCrop, field.place);
    return cut ? { ...cut, field } : [];
  });
  // An empty card's place shows the scenery behind the panel, which is far fainter than text.
  const faintest = FAINT_SHARE * Math.max(...cuts.map(({ box }) => box.contrast));
  const lines = cuts
    .filter(({ box }) => box.contrast >= faintest)
    .map(async ({ field, ink, box, toPanel }) => {
      const read = async (look: Look) =>
        (await readCutout(engine, ink, { box, toPicture: UNCHANGED }, look)).text;
      const text = await readField(field, rough, vocabulary, read);
      return lineAt({ box, toPicture: chain(toPanel, toFrame) }, text);
    });
  return Promise.all(lines);
}

/** The text of the detail panels in a picture. */
export async function readLines(
  engine: Tesseract.Scheduler,
  picture: Pixels,
  language: GameLanguage,
): Promise<TextLine[]> {
  const panels = findPanels(await readRoughly(engine, picture), language);
  const vocabulary = vocabularyOf(wilds, language);
  const lines = await Promise.all(panels.map((panel) => readPanel(engine, picture, panel, vocabulary)));
  return lines.flat();
}
