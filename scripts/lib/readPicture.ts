import { decodeJpeg } from '@/core/scan/decodeJpeg';
import type { Pixels } from '@/core/scan/types';
import fs from 'node:fs';
import { PNG } from 'pngjs';

export function readPicture(file: string): Pixels {
  try {
    const bytes = fs.readFileSync(file);
    if (bytes.toString('latin1', 0, 4) === '\x89PNG') return PNG.sync.read(bytes);
    if (bytes.toString('latin1', 0, 2) === '\xff\xd8') return decodeJpeg(bytes);
    throw new Error('it is not a JPEG or PNG image');
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${error instanceof Error ? error.message : error}`);
  }
}
