// Text recognition for the browser and the command line. It uses no Node or DOM API.
import type { Frame, GameLanguage, Pixels } from '@/core/scan/types';
import Tesseract from 'tesseract.js';
import { asFrame } from './cropPixels';
import { readLines } from './readLines';

const MODELS = { en: 'eng', ja: 'jpn' };
const MOST_WORKERS = 3;

/** `langPath` is a folder with eng.traineddata.gz, jpn.traineddata.gz or both, from @tesseract.js-data's 4.0.0_best_int. */
type ReaderOptions = Partial<Tesseract.WorkerOptions> & { cores: number };

function startWorker(
  language: GameLanguage,
  options: Partial<Tesseract.WorkerOptions>,
): Promise<Tesseract.Worker> {
  return new Promise((resolve, reject) => {
    // When a model fails to load, createWorker never settles and only errorHandler hears of it.
    const errorHandler = (reason: unknown) =>
      reject(new Error(`Text recognition could not start: ${reason}`));
    Tesseract.createWorker(MODELS[language], Tesseract.OEM.LSTM_ONLY, {
      ...options,
      cacheMethod: 'none',
      errorHandler,
    })
      .then(async (worker) => {
        await worker.setParameters({
          tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
          tessedit_do_invert: '0',
          user_defined_dpi: '300',
        });
        resolve(worker);
      })
      .catch(errorHandler);
  });
}

/** A frame is about 30 small readings, which several workers share. One core is left for the page. */
async function startEngine(language: GameLanguage, { cores, ...options }: ReaderOptions) {
  const count = Math.max(1, Math.min(MOST_WORKERS, cores - 1));
  const starts = Array.from({ length: count }, () => startWorker(language, options));
  const engine = Tesseract.createScheduler();
  await Promise.allSettled(starts.map(async (start) => engine.addWorker(await start)));
  // Fewer workers will do. With none, this gives the reason.
  if (engine.getNumWorkers() === 0) await starts[0];
  return engine;
}

/** A language is loaded when it is first asked for. */
export function createTesseractReader(options: ReaderOptions) {
  const engines = new Map<GameLanguage, Promise<Tesseract.Scheduler>>();

  return {
    async recognize(picture: Pixels, language: GameLanguage): Promise<Frame> {
      const engine = engines.get(language) ?? startEngine(language, options);
      engines.set(language, engine);
      // The next frame tries again, since a browser may have been offline.
      engine.catch(() => engines.delete(language));
      return { ...asFrame(picture), lines: await readLines(await engine, picture, language) };
    },

    async close(): Promise<void> {
      const started = [...engines.values()];
      engines.clear();
      // One that failed to start has nothing to stop, and `recognize` has reported it.
      await Promise.allSettled(started.map(async (engine) => (await engine).terminate()));
    },
  };
}
