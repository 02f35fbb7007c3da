import { createCannedRecognition } from '@/testing/cannedRecognition';
import { ATTACK_CHARM } from '@/testing/scanCharms';
import { watchCamera } from './watchCamera';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function watch(source) {
  const stopper = new AbortController();
  const panels = [];
  const onReading = (reading) => panels.push(...reading.panels);
  const ended = watchCamera({
    ...source,
    language: () => 'en',
    uptime: Date.now,
    onReading,
    signal: stopper.signal,
  });
  return { panels, ended, stop: () => stopper.abort() };
}

const never = () => new Promise(() => undefined);
const failing = () => Promise.reject(new Error('broken'));

test('failed frames are skipped, and every picture is released', async () => {
  const canned = createCannedRecognition();
  for (let round = 0; round < 3; round++) {
    canned.queue.push(...Array(4).fill(new Error('blurred')));
    canned.showCharm(ATTACK_CHARM, {}, 1);
  }
  const { panels, ended, stop } = watch(canned);
  await jest.advanceTimersByTimeAsync(5000);
  stop();
  await jest.runAllTimersAsync();
  expect(await ended).toBeNull();
  expect(panels).toEqual(Array(3).fill({ status: 'valid', charm: ATTACK_CHARM }));
  expect(canned.counts.held).toBe(0);
});

test('a slow engine gets one picture at a time, and its answer after a stop is dropped', async () => {
  const canned = createCannedRecognition();
  canned.showCharm(ATTACK_CHARM);
  const recognize = (picture) => new Promise((resolve) => setTimeout(() => resolve(picture), 5000));
  const { panels, ended, stop } = watch({ ...canned, recognizer: { recognize } });
  await jest.advanceTimersByTimeAsync(4000);
  stop();
  await jest.runAllTimersAsync();
  expect([await ended, panels, canned.counts]).toEqual([null, [], { taken: 1, held: 0 }]);
});

test.each([
  ['fails', failing],
  ['never answers', never],
])('a part that always %s is named, and an engine is restarted', async (_, broken) => {
  const canned = createCannedRecognition();
  const restart = jest.fn();
  const badCamera = watch({ recognizer: { ...canned.recognizer, restart }, camera: { takePicture: broken } });
  const badEngine = watch({ ...canned, recognizer: { recognize: broken, restart } });
  await jest.runAllTimersAsync();
  expect([await badCamera.ended, await badEngine.ended]).toEqual(['camera', 'engine']);
  expect(restart.mock.calls).toEqual([['en']]);
});
