import { wilds } from '@/core/game/wilds';
import { readFrame } from '@/core/scan/readFrame';
import type { FrameReading, GameLanguage } from '@/core/scan/types';
import type { Camera } from '../camera/types';
import { delay } from '../delay';
import { withTimeLimit } from '../timeLimit';
import type { Recognizer } from './types';

/** The part that has stopped working. */
export type ScanFault = 'camera' | 'engine';

const FAILURES_IN_A_ROW = 6;
/** A failure that took this long is not worth waiting for again. */
const SLOW_FAILURE_MS = 10_000;
const REST_MS = { afterFrame: 30, afterFailure: 300 };
/** A call may never settle. The engine gets longer, because a browser first has to load it. */
const PATIENCE_MS = { camera: 15_000, engine: 60_000 };

export type Watch<Picture> = {
  camera: Camera<Picture>;
  recognizer: Recognizer<Picture>;
  language(): GameLanguage;
  uptime(): number;
  onReading(reading: FrameReading): void;
  signal: AbortSignal;
};

type Attempt = { reading: FrameReading } | { fault: ScanFault };

async function attemptFrame<Picture>({ camera, recognizer, language }: Watch<Picture>): Promise<Attempt> {
  const taking = camera.takePicture();
  let fault: ScanFault = 'camera';
  try {
    const { picture } = await withTimeLimit(taking, PATIENCE_MS.camera);
    fault = 'engine';
    const chosen = language();
    const reading = recognizer.recognize(picture, chosen).then((frame) => readFrame(wilds, frame, chosen));
    return { reading: await withTimeLimit(reading, PATIENCE_MS.engine) };
  } catch {
    return { fault };
  } finally {
    // Also a picture that arrives after the time limit. A failure to take it is already reported.
    taking.then((shot) => shot.release()).catch(() => undefined);
  }
}

/** Reads one frame after another, skipping any that fail, until it is aborted (null) or none can be read. */
export async function watchCamera<Picture>(watch: Watch<Picture>): Promise<ScanFault | null> {
  let failures = 0;
  while (!watch.signal.aborted) {
    const began = watch.uptime();
    const attempt = await attemptFrame(watch);
    if (watch.signal.aborted) break;
    if ('reading' in attempt) {
      failures = 0;
      watch.onReading(attempt.reading);
    } else if (++failures === FAILURES_IN_A_ROW || watch.uptime() - began > SLOW_FAILURE_MS) {
      if (attempt.fault === 'engine') watch.recognizer.restart?.(watch.language());
      return attempt.fault;
    }
    await delay(failures ? REST_MS.afterFailure : REST_MS.afterFrame);
  }
  return null;
}
