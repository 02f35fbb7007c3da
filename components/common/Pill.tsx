import { StyleSheet, Text } from 'react-native';
import { toneStyles } from '@/theme/sharedStyles';
import { radius, space, textStyles, type Tone } from '@/theme/tokens';

export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  return <Text style={[styles.pill, toneStyles[tone]]}>{label}</Text>;
}

const styles = StyleSheet.create({
  pill: {
    ...textStyles.label,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    flexShrink: 1,
  },
});
