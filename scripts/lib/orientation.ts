// A phone stores a photo as its sensor saw it, and notes in EXIF how to turn it.
import type { Pixels } from '@/core/scan/types';

const UPRIGHT = 1;
const ORIENTATION_TAG = 0x112;
const ENTRY_BYTES = 12;

/** From jpeg-js's `exifBuffer`, which is one byte of padding and then a TIFF header. Damaged notes mean upright. */
export function orientationIn(exif: Uint8Array = new Uint8Array()): number {
  const tiff = new DataView(exif.slice(1).buffer);
  if (tiff.byteLength < 8) return UPRIGHT;
  const isLittleEndian = tiff.getUint8(0) === 'I'.charCodeAt(0);
  const short = (at: number) => (at + 2 <= tiff.byteLength ? tiff.getUint16(at, isLittleEndian) : 0);
  const directory = tiff.getUint32(4, isLittleEndian);
  for (let entry = 0; entry < short(directory); entry++) {
    const at = directory + 2 + entry * ENTRY_BYTES;
    if (short(at) === ORIENTATION_TAG) return short(at + 8);
  }
  return UPRIGHT;
}

export function turnedUpright(stored: Pixels, orientation: number): Pixels {
  const isSideways = [5, 6, 7, 8].includes(orientation);
  const reversesColumns = [2, 3, 7, 8].includes(orientation);
  const reversesRows = [3, 4, 6, 7].includes(orientation);
  if (!isSideways && !reversesColumns && !reversesRows) return stored;

  const [width, height] = isSideways ? [stored.height, stored.width] : [stored.width, stored.height];
  const from = new Uint32Array(stored.data.buffer, stored.data.byteOffset, width * height);
  const to = new Uint32Array(from.length);
  for (let y = 0, at = 0; y < stored.height; y++) {
    const row = reversesRows ? stored.height - 1 - y : y;
    for (let x = 0; x < stored.width; x++) {
      const column = reversesColumns ? stored.width - 1 - x : x;
      to[isSideways ? column * width + row : row * width + column] = from[at++];
    }
  }
  return { width, height, data: new Uint8Array(to.buffer) };
}
