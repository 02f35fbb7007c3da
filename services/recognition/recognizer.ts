// On phones: ML Kit, whose models are bundled in the app.
import TextRecognition, {
  TextRecognitionScript,
  type TextElement,
  type TextRecognitionResult,
} from '@react-native-ml-kit/text-recognition';
import type { ImageRef } from 'expo-image-manipulator';
import { decodeJpeg } from '@/core/scan/decodeJpeg';
import { boxAround } from '@/core/scan/geometry';
import type { Box, Pixels, TextLine, TextRun } from '@/core/scan/types';
import { deleteLeftoverFiles, renderPicture, withJpegFile } from '../camera/nativePictures';
import type { Recognizer } from './types';

const SCRIPTS = { en: TextRecognitionScript.LATIN, ja: TextRecognitionScript.JAPANESE };

/** Android may leave out the frame, the corners or both. Text with no place cannot be used. */
function placed({ text, frame, cornerPoints }: TextElement): TextRun[] {
  const corners = cornerPoints?.length === 4 ? [...cornerPoints] : undefined;
  const box = frame ?? (corners && boxAround(corners));
  return box ? [{ text, box, corners }] : [];
}

const linesOf = ({ blocks }: TextRecognitionResult): TextLine[] =>
  blocks
    .flatMap((block) => block.lines)
    .flatMap((line) => {
      const words = line.elements.flatMap(placed);
      const everyWordPlaced = words.length > 0 && words.length === line.elements.length;
      const [whole] = placed(line);
      if (!whole) return words;
      return everyWordPlaced ? { ...whole, words } : whole;
    });

/** Cropped and scaled natively, so that JavaScript decodes only a small JPEG. */
async function readRegion(picture: ImageRef, region: Box, width: number): Promise<Pixels> {
  const area = { originX: region.left, originY: region.top, width: region.width, height: region.height };
  const crop = await renderPicture(picture, (context) => context.crop(area).resize({ width }));
  try {
    return decodeJpeg(await withJpegFile(crop, (file) => file.bytes()));
  } finally {
    crop.release();
  }
}

let isFirstPicture = true;

export const recognizer: Recognizer<ImageRef> = {
  async recognize(picture, language) {
    if (isFirstPicture) {
      isFirstPicture = false;
      deleteLeftoverFiles();
    }
    const result = await withJpegFile(picture, ({ uri }) =>
      TextRecognition.recognize(uri, SCRIPTS[language]),
    );
    return {
      width: picture.width,
      height: picture.height,
      lines: linesOf(result),
      readPixels: (region, width) => readRegion(picture, region, width),
    };
  },
};
