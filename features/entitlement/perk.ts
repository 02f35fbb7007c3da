import type { ShareOutcome } from '@/services/share/sharePromo';
import type { AppThunk } from '@/store';
import { saveWaitingSet } from './saving';
import { shareCompleted } from './slice';

export const shareForPerk =
  (): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, _, { sharePromo, clock }) => {
    const outcome = await sharePromo();
    if (outcome === 'shared') {
      dispatch(shareCompleted(clock.now()));
      dispatch(saveWaitingSet());
    }
    return outcome;
  };
