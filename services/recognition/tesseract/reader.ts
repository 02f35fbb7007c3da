// Text recognition for the browser and the command line. It uses no Node or DOM API.
import type { Frame, GameLanguage, Pixels } from '@/core/scan/types';
import Tesseract from 'tesseract.js';
import { cropPixels } from './cropPixels';
import { readLines } from './readLines';

const MODELS = { en: 'eng', ja: 'jpn' };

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

/**
 * `options.langPath` is a folder with eng.traineddata.gz, jpn.traineddata.gz or both, from the 4.0.0_best_int
 * folders of @tesseract.js-data. A language is loaded when it is first asked for.
 */
export function createTesseractReader(options: Partial<Tesseract.WorkerOptions>) {
  const workers = new Map<GameLanguage, Promise<Tesseract.Worker>>();

  return {
    async recognize(picture: Pixels, language: GameLanguage): Promise<Frame> {
      const worker = workers.get(language) ?? startWorker(language, options);
      workers.set(language, worker);
      // The next frame tries again, since a browser may have been offline.
      worker.catch(() => workers.delete(language));
      return {
        width: picture.width,
        height: picture.height,
        lines: await readLines(await worker, picture, language),
        readPixels: async (region, width) => cropPixels(picture, region, width),
      };
    },

    async close(): Promise<void> {
      const started = [...workers.values()];
      workers.clear();
      // One that failed to start has nothing to stop, and `recognize` has reported it.
      await Promise.allSettled(started.map(async (worker) => (await worker).terminate()));
    },
  };
}
