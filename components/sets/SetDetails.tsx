import { StyleSheet, View } from 'react-native';
import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { decorationTally, setLayout } from '@/core/sets/setLayout';
import { space } from '@/theme/tokens';
import { Words } from '../common/Words';
import { ActiveSkillPills } from './ActiveSkillPills';
import { CharmTraitsLine } from './CharmTraitsLine';
import { ExcludeButton } from './ExcludeButton';
import { Resistances } from './Resistances';
import { SetFigures } from './SetFigures';
import { SocketedGear } from './SocketedGear';

type Props = { set: ArmorSet; query: SearchQuery; onExclude?: (pieceId: string) => void };

/** All that a player needs to put a set on. It draws no card of its own: put it in a Panel. */
export function SetDetails({ set, query, onExclude }: Props) {
  const { gear, unseatedIds } = setLayout(wilds, query, set);
  const excludeAction = (name: string, pieceId?: string) =>
    onExclude && pieceId && <ExcludeButton pieceName={name} onPress={() => onExclude(pieceId)} />;
  return (
    <View style={styles.details}>
      <SetFigures set={set} />
      <View>
        {gear.map((worn) => (
          <SocketedGear key={worn.place} gear={worn} action={excludeAction(worn.name, worn.pieceId)}>
            {worn.place === 'charm' && set.charm && <CharmTraitsLine charm={set.charm} />}
          </SocketedGear>
        ))}
      </View>
      {unseatedIds.length > 0 && (
        <Words color="caution">
          Not placed since a game update: {decorationTally(wilds, unseatedIds).join(', ')}
        </Words>
      )}
      <Words variant="label" color="inkMuted">
        Active skills (+ not asked for)
      </Words>
      <ActiveSkillPills set={set} query={query} />
      <Words variant="label" color="inkMuted">
        {query.transcended ? 'Resistances · armor is Transcended' : 'Resistances'}
      </Words>
      <Resistances set={set} />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: space.sm } });
