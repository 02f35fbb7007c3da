import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { togglePin } from '@/features/search/thunks';
import { useAppDispatch } from '@/hooks/useStore';
import { space, TRANSITION_MS } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { RemovableChip } from '../common/RemovableChip';

const TRAY_RISE = FadeInDown.duration(TRANSITION_MS);
const CHIP_POP = ZoomIn.duration(TRANSITION_MS);

export function PinTray({ ranks }: { ranks: number[] }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tooFew = ranks.length < 2;
  return (
    <Animated.View entering={TRAY_RISE} style={styles.tray}>
      {ranks.map((rank) => (
        <Animated.View key={rank} entering={CHIP_POP}>
          <RemovableChip
            label={`#${rank}`}
            spokenLabel={`Unpin set ${rank}`}
            onRemove={() => dispatch(togglePin(rank))}
          />
        </Animated.View>
      ))}
      <ActionButton
        label={tooFew ? 'Pin one more' : 'Compare'}
        disabled={tooFew}
        onPress={() => navigation.navigate('Compare')}
        style={styles.compare}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  compare: { flexGrow: 1 },
});
