import { encode } from 'jpeg-js';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { readPicture } from './readPicture';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pictures-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function read(bytes) {
  fs.writeFileSync(path.join(folder, 'picture'), bytes);
  return readPicture(path.join(folder, 'picture'));
}

// 24 by 16, and black but for a white square at the top left.
const data = Buffer.alloc(24 * 16 * 4).map((_, at) => ((at >> 2) % 24 < 8 && at < 24 * 8 * 4 ? 255 : 0));
const jpeg = (exif = '') => {
  const exifBuffer = exif ? Buffer.from(`00${exif}`.replace(/ /g, ''), 'hex') : undefined;
  return encode({ width: 24, height: 16, data, exifBuffer }, 90).data;
};
const png = PNG.sync.write({ width: 24, height: 16, data });

function look({ width, height, data }) {
  const at = data.findIndex((value, index) => index % 4 === 0 && value > 128) / 4;
  return `${width}x${height} ${at < width ? 'top' : 'bottom'} ${at % width === 0 ? 'left' : 'right'}`;
}

test.each([
  [1, '24x16 top left'],
  [2, '24x16 top right'],
  [3, '24x16 bottom right'],
  [4, '24x16 bottom left'],
  [5, '16x24 top left'],
  [6, '16x24 top right'],
  [7, '16x24 bottom right'],
  [8, '16x24 bottom left'],
])('EXIF orientation %d is undone, in either byte order', (orientation, expected) => {
  const bigEndian = `4d4d002a 00000008 0002 0100 0003 00000001 00180000 0112 0003 00000001 000${orientation}0000`;
  const littleEndian = `49492a00 08000000 0100 1201 0300 01000000 0${orientation}000000`;
  expect([bigEndian, littleEndian].map((exif) => look(read(jpeg(exif))))).toEqual([expected, expected]);
});

test.each([
  ['a PNG', png],
  ['a JPEG with no EXIF', jpeg()],
  ['a JPEG whose EXIF points outside itself', jpeg('4d4d002a 7fffffff')],
  ['a JPEG whose EXIF is cut short', jpeg('4d4d002a 00000008 0009 0112')],
])('%s is read as it is', (_, bytes) => expect(look(read(bytes))).toBe('24x16 top left'));

const withSize = (bytes, at, hex) => Buffer.from(bytes).fill(hex, at, at + hex.length / 2, 'hex');

test.each([
  ['an empty file', Buffer.alloc(0), /not a JPEG or PNG/],
  ['half a JPEG', jpeg().subarray(0, -20), /damaged or cut short/],
  ['half a PNG', png.subarray(0, -20), /damaged or cut short/],
  [
    'a huge JPEG',
    withSize(jpeg(), jpeg().indexOf('ffc0', 0, 'hex') + 5, '7fff7fff'),
    /more than 51 megapixels/,
  ],
  ['a huge PNG', withSize(png, 16, '00007fff00007fff'), /more than 51 megapixels/],
])('%s is refused', (_, bytes, reason) => expect(() => read(bytes)).toThrow(reason));
