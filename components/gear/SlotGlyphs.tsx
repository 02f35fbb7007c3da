import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSlots } from '@/core/game/slots';
import type { SlotPattern } from '@/core/game/types';
import { Words } from '../common/Words';
import { SlotGlyph } from './SlotGlyph';

export const SlotGlyphs = memo(function SlotGlyphs({ slots = [], weaponSlots = [] }: Partial<SlotPattern>) {
  if (slots.length + weaponSlots.length === 0) {
    return (
      <Words variant="caption" color="inkMuted">
        No slots
      </Words>
    );
  }
  const draw = (levels: number[], kind: 'weapon' | 'armor') =>
    levels.map((level, at) => <SlotGlyph key={kind + at} kind={kind} level={level} />);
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
});
