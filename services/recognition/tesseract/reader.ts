// Text recognition for the browser and the command line. It uses no Node or DOM API.
import { boxAround, cornersOf } from '@/core/scan/geometry';
import { chain, project, type Perspective } from '@/core/scan/perspective';
import { warp, type Plane } from '@/core/scan/plane';
import type { Box, Frame, GameLanguage, Pixels, TextLine, TextRun } from '@/core/scan/types';
import Tesseract from 'tesseract.js';
import { cropPixels } from './cropPixels';
import { findRuns, type Run } from './findRuns';
import { findInk } from './ink';

const MODELS = { en: 'eng', ja: 'jpn' };
const LINE_HEIGHT = 32;
const MARGIN = 10;

function toPgm({ width, height, values }: Plane): Uint8Array {
  const sorted = values.slice().sort();
  const [paper, full] = [sorted[Math.floor(sorted.length * 0.6)], sorted[Math.floor(sorted.length * 0.98)]];
  const header = [...`P5 ${width} ${height} 255\n`].map((c) => c.charCodeAt(0));
  const bytes = new Uint8ClampedArray(header.length + values.length);
  bytes.set(header);
  bytes.set(
    values.map((value) => 255 - (255 * (value - paper)) / (full - paper)),
    header.length,
  );
  return new Uint8Array(bytes);
}

export const debug: { images?: Uint8Array[] } = {};
async function readRun(worker: Tesseract.Worker, ink: Plane, run: Run): Promise<TextLine> {
  const step = run.height / LINE_HEIGHT;
  const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
  const toPicture: Perspective = chain(
    [step, 0, run.left - MARGIN * step, 0, step, run.top - MARGIN * step, 0, 0, 1],
    [cos, -sin, 0, sin, cos, 0, 0, 0, 1],
  );
  const length = Math.round(run.width / step);
  const image = toPgm(warp(ink, toPicture, length + 2 * MARGIN, LINE_HEIGHT + 2 * MARGIN));
  debug.images?.push(image);
  const { data } = await worker.recognize(image as Buffer, {}, { text: false, blocks: true });
  const runAt = (text: string, from: number, to: number): TextRun => {
    const corners = cornersOf({ left: from, top: MARGIN, width: to - from, height: LINE_HEIGHT }).map(
      (corner) => project(toPicture, corner),
    );
    return { text, box: boxAround(corners), corners };
  };
  const words = (data.blocks ?? [])
    .flatMap((b) => b.paragraphs)
    .flatMap((p) => p.lines)
    .flatMap((l) => l.words);
  return {
    ...runAt(words.map((w) => w.text).join(' '), MARGIN, MARGIN + length),
    words: words.map((w) => runAt(w.text, w.bbox.x0, w.bbox.x1)),
  };
}

/**
 * `options.langPath` is one folder with eng.traineddata.gz and jpn.traineddata.gz, from the 4.0.0_best_int
 * folders of @tesseract.js-data. A language is loaded when it is first asked for.
 */
export function createTesseractReader(options: Partial<Tesseract.WorkerOptions>) {
  const workers = new Map<GameLanguage, Promise<Tesseract.Worker>>();

  async function start(language: GameLanguage) {
    const worker = await Tesseract.createWorker(MODELS[language], Tesseract.OEM.LSTM_ONLY, {
      ...options,
      cacheMethod: 'none',
    });
    await worker.setParameters({
      tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
    });
    return worker;
  }

  return {
    async recognize(picture: Pixels, language: GameLanguage): Promise<Frame> {
      if (!workers.has(language)) workers.set(language, start(language));
      const { ink, strokes } = findInk(picture);
      const runs = findRuns(strokes, picture.width);
      const worker = await workers.get(language)!;
      const lines = await Promise.all(runs.map((run) => readRun(worker, ink, run)));
      return {
        width: picture.width,
        height: picture.height,
        lines,
        readPixels: async (region: Box, width: number) => cropPixels(picture, region, width),
      };
    },
    async close(): Promise<void> {
      await Promise.all([...workers.values()].map(async (worker) => (await worker).terminate()));
      workers.clear();
    },
  };
}
