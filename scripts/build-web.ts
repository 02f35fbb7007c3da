import { buildSync } from 'esbuild';
import fs from 'node:fs';
import path from 'node:path';
import { ENGINE_FOLDER, READER_SCRIPT, TESSERACT_SCRIPT } from '@/services/recognition/browserProtocol';
import { runExpo } from './lib/expo';

const OUTPUT = 'dist';

// A browser loads one of the three cores, by what its WebAssembly supports, and one language.
const ENGINE_FILES = [
  `tesseract.js/dist/${TESSERACT_SCRIPT}`,
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map(
    (kind) => `tesseract.js-core/tesseract-core-${kind}.wasm.js`,
  ),
  ...['eng', 'jpn'].map((model) => `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`),
];

/** Metro never sees tesseract.js, so it cannot reach a phone bundle or slow the page's start. */
function addRecognitionEngine(folder: string): void {
  buildSync({
    entryPoints: ['services/recognition/browserWorker.ts'],
    outfile: path.join(folder, READER_SCRIPT),
    bundle: true,
    minify: true,
    target: 'es2020',
  });
  for (const file of ENGINE_FILES) {
    fs.copyFileSync(require.resolve(file), path.join(folder, path.basename(file)));
  }
}

// Addresses relative to the page let a server hold the app in any folder.
runExpo(`export --platform web --output-dir ${OUTPUT}`, { WEB_BASE_URL: '.' });
addRecognitionEngine(path.join(OUTPUT, ENGINE_FOLDER));
