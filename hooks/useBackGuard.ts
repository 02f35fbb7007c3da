import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Sends Android's back button to `onBack`, and iOS's back swipe too while there is something to lose.
 * Navigation that the screen itself intends goes inside the returned function.
 */
export function useBackGuard(hasSomethingToLose: boolean, onBack: () => void) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(hasSomethingToLose, ({ data }) =>
    isLeaving.current ? navigation.dispatch(data.action) : onBack(),
  );
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  });

  return function unguarded(leave: () => void) {
    isLeaving.current = true;
    leave();
    isLeaving.current = false;
  };
}
