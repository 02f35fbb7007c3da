import type { Services } from '@/services';
import { useAppDispatch } from './useStore';

/** The services that the store was made with, so that a test's stand-ins reach the screens too. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
