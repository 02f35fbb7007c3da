import { drawPanel, type Drawing } from './scan/drawPanel';
import type { CharmSpec } from '@/core/charms/traits';
import type { Frame } from '@/core/scan/types';

const BLANK: Frame = {
  width: 700,
  height: 875,
  lines: [],
  readPixels: () => Promise.reject(new Error('blank')),
};

/** A camera and an engine that stand in for the real ones: each picture is read as the canned lines shown to it. */
export function createCannedRecognition() {
  const queue: (Frame | Error)[] = [];
  const counts = { taken: 0, held: 0 };
  return {
    counts,
    /** Queues frames, or errors for the engine to throw. With none queued the camera sees nothing. */
    queue,
    showCharm(charm: CharmSpec, drawing?: Drawing, frames = 2) {
      queue.push(...Array(frames).fill(drawPanel(charm, drawing)));
    },
    camera: {
      async takePicture() {
        counts.taken++;
        counts.held++;
        return { picture: queue.shift() ?? BLANK, release: () => void counts.held-- };
      },
    },
    recognizer: {
      async recognize(picture: Frame | Error, _language?: string) {
        if (picture instanceof Error) throw picture;
        return picture;
      },
    },
  };
}
