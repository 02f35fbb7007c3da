import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { togglePin } from '@/features/search/thunks';
import { useAppDispatch } from '@/hooks/useStore';
import { palette, space, TRANSITION_MS } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

const PIN_DROP = ZoomIn.duration(TRANSITION_MS);

export function PinButton({ rank, pinned }: { rank: number; pinned: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Pin set ${rank} to compare`}
      aria-checked={pinned}
      onPress={() => dispatch(togglePin(rank))}
      style={styles.button}
    >
      <Words variant="label" color={pinned ? 'accent' : 'inkMuted'}>
        {pinned ? 'Pinned' : 'Pin to compare'}
      </Words>
      {pinned ? (
        <Animated.View entering={PIN_DROP}>
          <Icon name="pin" size={20} color={palette.accent} />
        </Animated.View>
      ) : (
        <Icon name="pin-outline" size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
