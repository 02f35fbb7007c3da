import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { palette, PHONE_WIDTH, radius, space } from '@/theme/tokens';
import { Icon } from '../common/Icon';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const SLIDE = { duration: 140 };

type Props = {
  onDelete: () => void;
  /** A browser ends a drag with a click, so controls in the row are disabled while it moves. */
  children: (isMoving: boolean) => ReactNode;
};

export function SwipeToDelete({ onDelete, children }: Props) {
  const [isMoving, setIsMoving] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const swipe = Gesture.Pan()
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onStart(() => scheduleOnRN(setIsMoving, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX < -DELETE_DISTANCE) {
        offset.set(withTiming(-PHONE_WIDTH, SLIDE, () => scheduleOnRN(onDelete)));
      } else {
        offset.set(withTiming(0, SLIDE, (finished) => finished && scheduleOnRN(setIsMoving, false)));
      }
    });

  return (
    <View>
      <View style={styles.behind}>
        <Icon name="trash-outline" color={palette.onAccent} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children(isMoving)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.lg,
    backgroundColor: palette.danger,
  },
});
