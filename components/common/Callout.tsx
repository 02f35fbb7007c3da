import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, space, textStyles, tones, type Tone } from '@/theme/tokens';

type Props = { message: string; tone?: Tone; children?: ReactNode };

/** A message that stays in the page. Children are its actions. */
export function Callout({ message, tone = 'caution', children }: Props) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <Text role="alert" style={[textStyles.strong, { color }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ callout: { gap: space.sm, padding: space.md, borderRadius: radius.md } });
