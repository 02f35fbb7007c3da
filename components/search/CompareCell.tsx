import { StyleSheet, View } from 'react-native';
import { describeSlots } from '@/core/game/slots';
import type { ComparedCell } from '@/core/sets/compareSets';
import { palette, radius, space } from '@/theme/tokens';
import { Words } from '../common/Words';
import { SlotGlyphs } from '../gear/SlotGlyphs';

/** In a narrow column, a lone γ or level would wrap to a line of its own. */
const SPACE_BEFORE_SUFFIX = / (?=\S$)/gm;

type Props = ComparedCell & {
  rank: number;
  /** Whether the sets differ in this row. */ differs: boolean;
  large?: boolean;
};

export function CompareCell({ rank, text, better, slots, differs, large }: Props) {
  const spoken = [`Set ${rank}: ${text ?? 'none'}`, slots && describeSlots(slots), better && 'better'];
  const variant = differs ? 'label' : 'caption';
  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, better && styles.better]}
    >
      <Words variant={large ? 'heading' : variant} color={better ? 'good' : 'ink'}>
        {text?.replace(SPACE_BEFORE_SUFFIX, '\u00a0') ?? '–'}
        {better && '\u00a0▲'}
      </Words>
      {slots && <SlotGlyphs {...slots} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: space.xs, padding: space.xs, borderRadius: radius.sm },
  better: { backgroundColor: palette.goodTint },
});
