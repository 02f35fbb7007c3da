import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createListeners } from '@/services/listeners';
import { DOUBLE_TAP_MS } from '@/theme/tokens';

type Spot = { x: number; y: number };

const changes = createListeners();

/** Call it when a tap has put other controls under the finger. */
export const shieldLastTap = (): void => changes.tell();

/** For a dialog, which does that as it opens and as it closes. */
export function useShieldAroundDialog(): void {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
}

/** The spot to cover, if any, and a responder handler that notes each touch without taking it. */
export function useDoubleTapShield() {
  const lastTouch = useRef<Spot | null>(null);
  const [spot, setSpot] = useState<Spot | null>(null);

  useEffect(() => changes.add(() => setSpot(lastTouch.current)), []);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  function noteTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }
  return { spot, noteTouch };
}
