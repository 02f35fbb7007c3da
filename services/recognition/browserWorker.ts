// Runs in a Web Worker, so that taps answer while a frame is read. scripts/build-web.ts bundles it apart from the app.
import { TESSERACT_SCRIPT, type ReaderReply, type ReaderRequest } from './browserProtocol';
import { createTesseractReader } from './tesseract/reader';

// Any path left out would be fetched from a CDN.
const folder = new URL('.', self.location.href).href;
const reader = createTesseractReader({
  workerPath: folder + TESSERACT_SCRIPT,
  corePath: folder,
  langPath: folder,
  workerBlobURL: false,
  cores: navigator.hardwareConcurrency,
});

async function read({ picture, language }: ReaderRequest): Promise<ReaderReply> {
  try {
    const { lines } = await reader.recognize(picture, language);
    return { lines };
  } catch (error) {
    return { error: String(error) };
  }
}

self.onmessage = async ({ data, ports }: MessageEvent<ReaderRequest>) =>
  ports[0].postMessage(await read(data));
