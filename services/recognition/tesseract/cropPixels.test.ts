import { cropPixels } from './cropPixels';

const greys = (width, shades) => ({
  width,
  height: shades.length / width,
  data: Uint8ClampedArray.from(shades.flatMap((shade) => [shade, shade, shade, 255])),
});
const picture = greys(3, [0, 10, 30, 0, 50, 70]);

test('shrinking averages the pixels of the region', () => {
  expect(cropPixels(picture, { left: 1, top: 0, width: 2, height: 2 }, 1)).toEqual(greys(1, [40]));
});

test('enlarging repeats them', () => {
  const enlarged = greys(4, [50, 50, 70, 70, 50, 50, 70, 70]);
  expect(cropPixels(picture, { left: 1, top: 1, width: 2, height: 1 }, 4)).toEqual(enlarged);
});
