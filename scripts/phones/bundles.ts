import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../lib/cli';
import { runExpo } from '../lib/expo';
import { noneOf, type Finding } from './finding';

const OWN_TEST_FILE = /[sS]tand(In|-in)|browserSwitch|\.web\.|\.test\.|^\/?(testing|e2e|scripts)\//;
const BANNED_PACKAGE = /tesseract|fast-check|@testing-library/;
/** What metro.config.js leaves out. */
const DEAD_WEIGHT = /MaterialCommunityIcons\.(ttf|json)|zod\/v4\/locales\/(?!en\.)/;
const BANNED_TEXTS = ['no money is charged', 'stand-in', 'tesseract.js'];

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string, file: string): Finding[] {
  const { sources } = readJsonFile(`${file}.map`, sourceMapSchema);
  const bundle = fs.readFileSync(file);
  const isBanned = (source: string) =>
    (source.includes('node_modules/') ? BANNED_PACKAGE : OWN_TEST_FILE).test(source);
  return [
    // Finding what must be there shows that the two searches below can see into the bundle.
    [
      `${platform} bundle (${(bundle.length / 1e6).toFixed(1)} MB) holds the real store billing`,
      sources.some((source) => source.endsWith('billing/storeBilling.ts')) &&
        bundle.includes('try again online'),
    ],
    // babel.config.js drops it from the web bundle alone. Without it a phone crashes at the first animation.
    [`${platform} bundle holds its worklets' source`, bundle.includes('=this.__closure;')],
    noneOf(`${platform} bundle has no stand-in, test or tesseract file`, sources.filter(isBanned)),
    noneOf(
      `${platform} bundle has none of their texts`,
      BANNED_TEXTS.filter((text) => bundle.includes(text)),
    ),
    noneOf(
      `${platform} bundle has no second icon font or unused language`,
      sources.filter((source) => DEAD_WEIGHT.test(source)),
    ),
  ];
}

export function checkBundles(folder: string): Finding[] {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  runExpo(`export --platform android --platform ios --source-maps ${bytecode} --output-dir "${folder}"`);
  const { fileMetadata } = readJsonFile(path.join(folder, 'metadata.json'), metadataSchema);
  return ['android', 'ios'].flatMap((platform) =>
    checkBundle(platform, path.join(folder, fileMetadata[platform].bundle)),
  );
}
