import { wilds } from '@/core/game/wilds';
import { addFrame } from '@/core/scan/candidates/list';
import { watchCamera, type ScanFault, type Watch } from '@/services/recognition/watchCamera';
import type { AppThunk } from '@/store';
import { registerCharms } from '../charms/thunks';
import { selectReview } from './selectors';
import { candidateTicked, listAdvanced, scanEnded, selectCandidateList, selectGameLanguage } from './slice';

/** Adds what the camera sees to the list until the signal aborts, or a fault stops it. */
export const scanFrames =
  <Picture>(
    source: Pick<Watch<Picture>, 'camera' | 'recognizer' | 'signal'>,
    onFrame: () => void,
  ): AppThunk<Promise<ScanFault | null>> =>
  (dispatch, getState, { clock, lightTap }) =>
    watchCamera({
      ...source,
      language: () => selectGameLanguage(getState()),
      uptime: clock.uptime,
      onReading(reading) {
        const before = selectCandidateList(getState());
        const after = addFrame(wilds, before, reading);
        dispatch(listAdvanced(after));
        if (after.candidates !== before.candidates) lightTap();
        onFrame();
      },
    });

export const tickCandidate =
  (id: number, ticked: boolean): AppThunk =>
  (dispatch, _, { lightTap }) => {
    dispatch(candidateTicked({ id, ticked }));
    lightTap();
  };

/** The rows stay if the charms could not be registered. */
export const registerTicked =
  (which: 'all' | 'fresh'): AppThunk<boolean> =>
  (dispatch, getState) => {
    const { fresh, repeats } = selectReview(getState());
    const registered = dispatch(registerCharms(which === 'all' ? [...fresh, ...repeats] : fresh, 'scan'));
    if (registered) dispatch(scanEnded());
    return registered;
  };
