import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the control around it carries the label. The font is loaded before the first screen. */
export const Icon = memo(function Icon({ name, size = 22, color = palette.inkMuted }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
