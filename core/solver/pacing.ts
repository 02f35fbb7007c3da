import type { Pacing } from './types';

const SLICE_MS = 8;
const TIME_LIMIT_MS = 10_000;

/** Work that can be paused. It yields about once a millisecond, since a yield costs as much as ten steps. */
export type Work<Result = void> = Generator<void, Result, void>;

/** Gives a function that does work only once for each key. */
export function rememberingWork<Result>() {
  const results = new Map<string, Result>();
  return function* (key: string, work: () => Work<Result>): Work<Result> {
    if (!results.has(key)) results.set(key, yield* work());
    return results.get(key)!;
  };
}

/** Does the work in slices. Returns false if it was cancelled or met the time limit. */
export async function runPaced(work: Work, { clock, signal, onProgress }: Pacing): Promise<boolean> {
  const startedAt = clock.uptime();
  while (!signal?.aborted) {
    const sliceEnd = clock.uptime() + SLICE_MS;
    do {
      if (work.next().done) return true;
    } while (clock.uptime() < sliceEnd);

    const spent = clock.uptime() - startedAt;
    if (spent >= TIME_LIMIT_MS) break;
    onProgress?.(spent / TIME_LIMIT_MS);
    await clock.pause();
  }
  return false;
}
