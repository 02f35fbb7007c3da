import type { AppThunk } from '@/store';
import { clockRead } from './slice';

/** Brings the screens up to date with the clock, and returns the time. */
export const readClock =
  (): AppThunk<number> =>
  (dispatch, _, { clock }) =>
    dispatch(clockRead(clock.now())).payload;
