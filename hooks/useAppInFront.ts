import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export const useAppInFront = (): boolean => useSyncExternalStore(subscribe, isInFront);
