import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapShield } from '@/hooks/useDoubleTapShield';
import { TOUCH_TARGET } from '@/theme/tokens';

/** Keeps the second half of a double tap off the screen or dialog that the first half brought up. */
export function DoubleTapShield({ children }: { children: ReactNode }) {
  const { spot, noteTouch } = useDoubleTapShield();
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {spot && (
        <View aria-hidden collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, margin: -TOUCH_TARGET / 2 },
});
