import type { Box, Frame, Pixels } from '@/core/scan/types';

/** A region scaled to `width` pixels across. Each new pixel is the mean of those that it covers. */
export function cropPixels(picture: Pixels, region: Box, width: number): Pixels {
  const step = region.width / width;
  const height = Math.max(1, Math.round(region.height / step));
  const stepDown = region.height / height;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let row = 0, to = 0; row < height; row++) {
    const top = region.top + row * stepDown;
    for (let column = 0; column < width; column++, to += 4) {
      const left = region.left + column * step;
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = Math.floor(top); y < Math.min(top + stepDown, picture.height); y++) {
        const down = (Math.min(y + 1, top + stepDown) - Math.max(y, top)) / stepDown;
        for (let x = Math.floor(left); x < Math.min(left + step, picture.width); x++) {
          const share = (down * (Math.min(x + 1, left + step) - Math.max(x, left))) / step;
          const from = (y * picture.width + x) * 4;
          red += share * picture.data[from];
          green += share * picture.data[from + 1];
          blue += share * picture.data[from + 2];
        }
      }
      data[to] = red;
      data[to + 1] = green;
      data[to + 2] = blue;
      data[to + 3] = 255;
    }
  }
  return { width, height, data };
}

/** A frame of a picture that is in memory, still without its lines. */
export const asFrame = (picture: Pixels): Omit<Frame, 'lines'> => ({
  width: picture.width,
  height: picture.height,
  readPixels: async (region, width) => cropPixels(picture, region, width),
});
