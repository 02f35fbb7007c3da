import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { AppState } from 'react-native';
import { offerInterstitial } from '@/features/ads/thunks';
import type { TabRoutes } from './routes';
import { useAppDispatch } from './useStore';

/** Every other screen is the middle of a task. */
const RESTING_ROUTES: (string | undefined)[] = [
  'Search',
  'Charms',
  'MySets',
  'Wishlist',
] satisfies (keyof TabRoutes)[];

/** Call the result when the player has just finished a task: only then can an interstitial show. */
export function useNaturalBreak(): () => void {
  const dispatch = useAppDispatch();
  // The container outlives the screen that calls this as it closes.
  const container = useContext(NavigationContainerRefContext);
  return useCallback(() => {
    const isAtRest = () =>
      AppState.currentState === 'active' && RESTING_ROUTES.includes(container?.getCurrentRoute()?.name);
    void dispatch(offerInterstitial(isAtRest));
  }, [dispatch, container]);
}
