import { useCallback, useRef } from 'react';
import type { AppThunk } from '@/store';
import { DOUBLE_TAP_MS } from '@/theme/tokens';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** For a tap that takes its row away. The second half of a double tap would land on the row that has moved up. */
export function useSingleTap(act: (id: string) => AppThunk) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const lastAt = useRef(-Infinity);
  return useCallback(
    (id: string) => {
      if (clock.uptime() - lastAt.current < DOUBLE_TAP_MS) return;
      dispatch(act(id));
      lastAt.current = clock.uptime();
    },
    [dispatch, clock, act],
  );
}
