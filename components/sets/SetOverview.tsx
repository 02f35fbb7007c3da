import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARMOR_PARTS } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import { PLACE_LABELS } from '@/core/sets/gearLabels';
import type { SearchQuery } from '@/core/sets/query';
import { decorationTally, pieceName, wornCharmName } from '@/core/sets/setLayout';
import { palette, space } from '@/theme/tokens';
import { Words } from '../common/Words';
import { ActiveSkillPills } from './ActiveSkillPills';
import { CharmTraitsLine } from './CharmTraitsLine';
import { LabelledLine } from './LabelledLine';
import { SetFigures } from './SetFigures';

/** A set at a glance. SetDetails is the same set, opened. */
export const SetOverview = memo(function SetOverview({ set, query }: { set: ArmorSet; query: SearchQuery }) {
  return (
    <View style={styles.overview}>
      <SetFigures set={set} />
      <View style={styles.gear}>
        {ARMOR_PARTS.map((part, at) => (
          <LabelledLine key={part} label={PLACE_LABELS[part]}>
            <Words testID="piece" variant="strong">
              {pieceName(wilds, set.pieceIds[at])}
            </Words>
          </LabelledLine>
        ))}
        <LabelledLine label={PLACE_LABELS.charm}>
          <Words variant={set.charm ? 'strong' : 'body'}>{wornCharmName(wilds, set)}</Words>
          {set.charm && <CharmTraitsLine charm={set.charm} />}
        </LabelledLine>
        <LabelledLine label="Decos">
          <Words>{decorationTally(wilds, set.decorationIds).join('\n') || 'None needed'}</Words>
        </LabelledLine>
      </View>
      <ActiveSkillPills set={set} query={query} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: space.sm },
  gear: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.hairline },
});
