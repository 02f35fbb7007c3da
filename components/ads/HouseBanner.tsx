import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

export function HouseBanner({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Ad: Go Pro" onPress={onPress} style={styles.banner}>
      <Pill label="Ad" tone="caution" />
      <View style={styles.text}>
        <Words variant="strong" color="onSlate" numberOfLines={1}>
          Go Pro
        </Words>
        <Words variant="caption" color="onSlateMuted" numberOfLines={1}>
          No ads, and room for every build
        </Words>
      </View>
      <Icon name="chevron-forward" size={18} color={palette.amber} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 2,
    backgroundColor: palette.slate,
  },
  text: { flex: 1 },
});
