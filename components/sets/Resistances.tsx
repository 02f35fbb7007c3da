import { StyleSheet, View } from 'react-native';
import { ELEMENTS } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import { resistances } from '@/core/sets/setLayout';
import { palette, radius, space } from '@/theme/tokens';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { ELEMENT_LABELS } from '@/core/sets/gearLabels';

export function Resistances({ set }: { set: ArmorSet }) {
  const values = resistances(wilds, set);
  return (
    <Row wrap gap="xs">
      {ELEMENTS.map((element, at) => (
        <View key={element} accessible style={styles.tile}>
          <Words variant="caption" color="inkMuted">
            {ELEMENT_LABELS[element]}
          </Words>
          <Words variant="subheading" color={values[at] < 0 ? 'danger' : 'ink'}>
            {values[at]}
          </Words>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: palette.ground,
  },
});
