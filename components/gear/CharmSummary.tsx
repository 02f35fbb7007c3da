import { StyleSheet, View } from 'react-native';
import { charmName, type CharmSpec } from '@/core/charms/traits';
import { skillLabel } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { space } from '@/theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { SkillLine } from './SkillLine';
import { SlotGlyphs } from './SlotGlyphs';

type Props = {
  charm: CharmSpec;
  /** For a charm to hunt: how many more skills it rolls with, each of which may be anything. */
  freePositions?: number;
};

export function CharmSummary({ charm, freePositions = 0 }: Props) {
  const skills = [
    ...charm.skills.map((skill) => skillLabel(wilds, skill)),
    ...Array<string>(freePositions).fill('any'),
  ];
  return (
    <View style={styles.summary}>
      <SkillLine variant="strong" labels={skills} />
      <Row wrap>
        <Pill tone="neutral" label={`Rarity ${charm.rarity}`} />
        <Words variant="caption" color="inkMuted">
          {charmName(wilds, charm)}
        </Words>
        <SlotGlyphs slots={charm.slots} weaponSlots={charm.weaponSlots} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, gap: space.xs } });
