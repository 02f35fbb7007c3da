import { decode } from 'jpeg-js';
import type { Pixels } from './types';

export function decodeJpeg(bytes: Uint8Array): Pixels {
  const { width, height, data } = decode(bytes, { useTArray: true });
  return { width, height, data };
}
