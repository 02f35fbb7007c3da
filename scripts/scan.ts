// npm run -s scan -- --language en|ja IMAGE...
// Reads each image as one camera frame and prints a JSON line of its charms.
import { wilds } from '@/core/game/wilds';
import { readFrame } from '@/core/scan/readFrame';
import type { PanelReading } from '@/core/scan/types';
import { createTesseractReader } from '@/services/recognition/tesseract/reader';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { printJsonLine, runCommand } from './lib/cli';
import { readPicture } from './lib/readPicture';

const USAGE = 'Usage: npm run -s scan -- --language en|ja IMAGE...';
const MODEL_FILES = {
  en: 'eng/4.0.0_best_int/eng.traineddata.gz',
  ja: 'jpn/4.0.0_best_int/jpn.traineddata.gz',
};

function describe(panel: PanelReading) {
  if (panel.status === 'valid') return { ...panel.charm, valid: true };
  const reason = panel.status === 'flagged' ? panel.reason : 'The slots could not be read.';
  return { rarity: panel.rarity, skills: panel.skills, slots: [], weaponSlots: [], valid: false, reason };
}

void runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    options: { language: { type: 'string', default: 'en' } },
    allowPositionals: true,
  });
  const { language } = values;
  if ((language !== 'en' && language !== 'ja') || files.length === 0) throw new Error(USAGE);

  const langPath = path.dirname(require.resolve(`@tesseract.js-data/${MODEL_FILES[language]}`));
  const reader = createTesseractReader({ langPath, cores: os.availableParallelism() });
  for (const file of files) {
    // A file that fails is reported, and the rest are still read.
    await runCommand(async () => {
      const start = performance.now();
      const frame = await reader.recognize(readPicture(file), language);
      const { panels } = await readFrame(wilds, frame, language);
      printJsonLine({ file, ms: Math.round(performance.now() - start), charms: panels.map(describe) });
    });
  }
  await reader.close();
});
