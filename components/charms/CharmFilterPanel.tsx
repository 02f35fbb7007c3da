import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { draftOf, patternChoices } from '@/core/charms/draft';
import type { CharmFilter } from '@/core/charms/filter';
import type { CharmTraits } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { space } from '@/theme/tokens';
import { ChoiceChip } from '../common/ChoiceChip';
import { Panel } from '../common/Panel';
import { ChipGroup } from './ChipGroup';
import { PatternChips } from './PatternChips';
import { RarityChip } from './RarityChip';

type Props = { charms: CharmTraits[]; filter: CharmFilter; onChange: (filter: CharmFilter) => void };

export function CharmFilterPanel({ charms, filter, onChange }: Props) {
  const patterns = useMemo(() => patternChoices(wilds, draftOf(wilds, {})), []);
  // Forged charms come in lower rarities, which are offered only to a player who has one.
  const rarities = useMemo(
    () => [...new Set([...wilds.charmRarities, ...charms].map(({ rarity }) => rarity))].sort(),
    [charms],
  );
  const toggle = (rarity: number) =>
    filter.rarities.includes(rarity)
      ? filter.rarities.filter((other) => other !== rarity)
      : [...filter.rarities, rarity];

  return (
    <Panel style={styles.panel}>
      <ChipGroup label="Rarity" role="group">
        {rarities.map((rarity) => (
          <RarityChip
            key={rarity}
            role="checkbox"
            rarity={rarity}
            chosen={filter.rarities.includes(rarity)}
            onPress={() => onChange({ ...filter, rarities: toggle(rarity) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Slots, at least">
        <ChoiceChip label="Any" chosen={!filter.slots} onPress={() => onChange({ ...filter, slots: null })} />
        <PatternChips
          patterns={patterns}
          chosen={filter.slots}
          onChoose={(slots) => onChange({ ...filter, slots })}
        />
      </ChipGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.md } });
