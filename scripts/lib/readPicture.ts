import type { Pixels } from '@/core/scan/types';
import { decode } from 'jpeg-js';
import fs from 'node:fs';
import { PNG } from 'pngjs';
import { orientationIn, turnedUpright } from './orientation';

/** Enough for a 50-megapixel phone camera. */
const MOST_MEGAPIXELS = 51;
const TOO_LARGE = `it has more than ${MOST_MEGAPIXELS} megapixels`;

function decodePng(bytes: Buffer): Pixels {
  if (bytes.readUInt32BE(16) * bytes.readUInt32BE(20) > MOST_MEGAPIXELS * 1e6) throw new Error(TOO_LARGE);
  // pngjs would fill in what is missing.
  if (!bytes.includes('IEND')) throw new Error('no end marker');
  return PNG.sync.read(bytes);
}

function decodePhoto(bytes: Buffer): Pixels {
  const limits = { maxResolutionInMP: MOST_MEGAPIXELS, maxMemoryUsageInMB: Infinity };
  const photo: Pixels & { exifBuffer?: Uint8Array } = decode(bytes, { useTArray: true, ...limits });
  return turnedUpright(photo, orientationIn(photo.exifBuffer));
}

const FORMATS = [
  { signature: '\x89PNG', decode: decodePng },
  { signature: '\xff\xd8', decode: decodePhoto },
];

function decodePicture(bytes: Buffer): Pixels {
  const format = FORMATS.find(({ signature }) => bytes.toString('latin1', 0, signature.length) === signature);
  if (!format) throw new Error('it is not a JPEG or PNG image');
  try {
    return format.decode(bytes);
  } catch (error) {
    const isTooLarge = /megapixels|maxResolutionInMP/.test(String(error));
    throw new Error(isTooLarge ? TOO_LARGE : `it is damaged or cut short (${error})`);
  }
}

export function readPicture(file: string): Pixels {
  try {
    return decodePicture(fs.readFileSync(file));
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${error instanceof Error ? error.message : error}`);
  }
}
