import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
