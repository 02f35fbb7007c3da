// In a browser: tesseract.js from the app's own files. It loads with the first picture and then stays,
// so that later scans need no network.
import type { GameLanguage, Pixels, TextLine } from '@/core/scan/types';
import { ENGINE_FOLDER, READER_SCRIPT, type ReaderReply, type ReaderRequest } from './browserProtocol';
import { asFrame } from './tesseract/cropPixels';
import type { Recognizer } from './types';

/** One each, so that a language which cannot load does not take the other with it. */
const workers = new Map<GameLanguage, Worker>();

function restart(language: GameLanguage): void {
  workers.get(language)?.terminate();
  workers.delete(language);
}

const readLines = (request: ReaderRequest): Promise<TextLine[]> =>
  new Promise((resolve, reject) => {
    const worker = workers.get(request.language) ?? new Worker(`${ENGINE_FOLDER}/${READER_SCRIPT}`);
    workers.set(request.language, worker);
    worker.onerror = (event) => {
      event.preventDefault();
      restart(request.language);
      reject(new Error(event.message ?? 'The text reader could not load.'));
    };
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<ReaderReply>) => {
      port1.close();
      if ('error' in data) reject(new Error(data.error));
      else resolve(data.lines);
    };
    worker.postMessage(request, [port2]);
  });

export const recognizer: Recognizer<Pixels> = {
  async recognize(picture, language) {
    return { ...asFrame(picture), lines: await readLines({ picture, language }) };
  },
  restart,
};
