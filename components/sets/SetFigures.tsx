import { StyleSheet, View } from 'react-native';
import type { ArmorSet } from '@/core/sets/armorSet';
import { space } from '@/theme/tokens';
import { Words } from '../common/Words';
import { SlotGlyphs } from '../gear/SlotGlyphs';

/** The two figures that sets are ranked by, side by side. */
export function SetFigures({ set }: { set: ArmorSet }) {
  return (
    <View style={styles.figures}>
      <View>
        <Words variant="caption" color="inkMuted">
          Defense
        </Words>
        <Words testID="defense" variant="title">
          {set.defense}
        </Words>
      </View>
      <View style={styles.slots}>
        <Words variant="caption" color="inkMuted">
          Open slots
        </Words>
        <SlotGlyphs slots={set.openSlots} weaponSlots={set.openWeaponSlots} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.md },
  slots: { flex: 1, gap: space.xs + 1 },
});
