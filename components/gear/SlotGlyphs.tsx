import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { describeSlots } from '@/core/game/slots';
import type { SlotPattern } from '@/core/game/types';
import { palette, radius, textStyles, tones } from '@/theme/tokens';
import { Words } from '../common/Words';

/** One glyph a slot, with its level inside. Weapon slots are amber squares and armor slots blue circles. */
export const SlotGlyphs = memo(function SlotGlyphs({ slots = [], weaponSlots = [] }: Partial<SlotPattern>) {
  if (slots.length + weaponSlots.length === 0) {
    return (
      <Words variant="caption" color="inkMuted">
        No slots
      </Words>
    );
  }
  const draw = (levels: number[], kind: 'weapon' | 'armor') =>
    levels.map((level, at) => (
      <Text key={kind + at} allowFontScaling={false} style={[styles.glyph, glyphShapes[kind]]}>
        {level}
      </Text>
    ));
  return (
    <View
      accessible
      role="img"
      aria-label={`Slots: ${describeSlots({ slots, weaponSlots })}`}
      style={styles.strip}
    >
      {draw(weaponSlots, 'weapon')}
      {draw(slots, 'armor')}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 3 },
  glyph: {
    ...textStyles.label,
    width: 20,
    height: 20,
    lineHeight: 17,
    textAlign: 'center',
    borderWidth: 1.5,
    overflow: 'hidden',
  },
});

export const glyphShapes = StyleSheet.create({
  weapon: { ...tones.caution, borderColor: palette.caution, borderRadius: 3 },
  armor: { ...tones.accent, borderColor: palette.accent, borderRadius: radius.round },
});
