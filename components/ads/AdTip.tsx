import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space, TOUCH_TARGET } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

const TIP = 'Tired of ads? Tap AD to hide them';

/** Lies over the header's title and points at the AD button. */
export function AdTip({ onPress }: { onPress: () => void }) {
  const { top } = useSafeAreaInsets();
  return (
    <Portal>
      <Touchable
        aria-label={TIP}
        aria-live="polite"
        onPress={onPress}
        style={[styles.tip, { top: top + space.xs }]}
      >
        <Icon name="arrow-back" size={18} color={palette.onAccent} />
        <Words variant="strong" color="onAccent" style={styles.text}>
          {TIP}
        </Words>
      </Touchable>
    </Portal>
  );
}

const styles = StyleSheet.create({
  tip: {
    position: 'absolute',
    left: space.sm + TOUCH_TARGET,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.accent,
  },
  text: { flex: 1 },
});
