import { encode } from 'jpeg-js';
import { NativeModules } from 'react-native';
import { wilds } from '@/core/game/wilds';
import { readFrame } from '@/core/scan/readFrame';
import { files, held, imageRef, manipulator } from '@/testing/nativePictureStandIns';
import { drawPanel } from '@/testing/scan/drawPanel';
import { ATTACK_CHARM } from '@/testing/scanCharms';

jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/testing/nativePictureStandIns').imageManipulatorModule,
);
jest.mock('expo-file-system', () => jest.requireActual('@/testing/nativePictureStandIns').fileSystemModule);

// The package's own JavaScript runs, and looks for its native half as it loads.
const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { recognizer } = jest.requireActual('./recognizer');

const picture = imageRef();
const frame = { left: 10, top: 20, width: 30, height: 10 };
const cornerPoints = [
  { x: 10, y: 20 },
  { x: 40, y: 20 },
  { x: 40, y: 30 },
  { x: 10, y: 30 },
];

/** As TextRecognitionModule.java and TextRecognition.m build it. */
function resultOf(lines) {
  const recognizedLanguages = [{ languageCode: 'und' }];
  const blocks = lines.map((line) => ({
    text: line.text,
    lines: [{ elements: [], recognizedLanguages, ...line }],
    recognizedLanguages,
  }));
  return { text: lines.map(({ text }) => text).join('\n'), blocks };
}

afterEach(() => {
  expect([...files.keys()]).toEqual([]);
  expect([...held]).toEqual([picture]);
});

test('files left by a killed app go with the first picture, which is read in the chosen script', async () => {
  files.set('file:///cache/ImageManipulator/old.jpg', new Uint8Array());
  recognize.mockImplementation(async (uri) => resultOf([{ text: String(files.has(uri)), frame }]));
  expect(await recognizer.recognize(picture, 'ja')).toMatchObject({ width: 1080, lines: [{ text: 'true' }] });
  await recognizer.recognize(picture, 'en');
  expect(recognize.mock.calls.map(([, script]) => script)).toEqual(['Japanese', 'Latin']);
});

test('a missing frame is made from the corners, and text with no place is left out', async () => {
  recognize.mockResolvedValue(
    resultOf([
      { text: 'corners only', cornerPoints },
      { text: 'frame only', frame, cornerPoints: [] },
      { text: 'nowhere', elements: [{ text: 'nowhere' }] },
      { text: 'word', elements: [{ text: 'word', frame }] },
      { text: 'half placed', frame, elements: [{ text: 'half', frame }, { text: 'placed' }] },
    ]),
  );
  expect((await recognizer.recognize(picture, 'en')).lines).toEqual([
    { text: 'corners only', box: frame, corners: cornerPoints },
    { text: 'frame only', box: frame },
    { text: 'word', box: frame },
    { text: 'half placed', box: frame },
  ]);
});

test('a failed recognition or crop leaves no file and no picture behind', async () => {
  recognize.mockRejectedValueOnce(new Error('Text recognition failed'));
  await expect(recognizer.recognize(picture, 'en')).rejects.toThrow('Text recognition failed');
  recognize.mockResolvedValue(resultOf([]));
  await expect((await recognizer.recognize(picture, 'en')).readPixels(frame, 10)).rejects.toThrow();
});

test("a whole charm is read from ML Kit's lines and a native crop", async () => {
  const drawn = drawPanel(ATTACK_CHARM, { tilt: 4 });
  const asElement = ({ text, box, corners }) => ({ text, frame: box, cornerPoints: corners });
  recognize.mockResolvedValue(
    resultOf(drawn.lines.map((line) => ({ ...asElement(line), elements: line.words.map(asElement) }))),
  );
  const recognized = await recognizer.recognize(picture, 'en');
  async function readPixels(region, width) {
    manipulator.jpeg = encode(await drawn.readPixels(region, width), 95).data;
    const pixels = await recognized.readPixels(region, width);
    const { left: originX, top: originY, ...size } = region;
    expect(manipulator.edits.slice(-2)).toEqual([{ originX, originY, ...size }, { width }]);
    return pixels;
  }
  const { panels } = await readFrame(wilds, { ...recognized, readPixels }, 'en');
  expect(panels).toEqual([{ status: 'valid', charm: ATTACK_CHARM }]);
});
