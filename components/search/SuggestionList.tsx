import { StyleSheet, View } from 'react-native';
import { charmKey } from '@/core/charms/traits';
import { wilds } from '@/core/game/wilds';
import { lacksWeaponSlots } from '@/core/sets/queryHints';
import type { LookupOutcome } from '@/core/solver/types';
import { selectQuery } from '@/features/search/slice';
import { useAppSelector } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { Callout } from '../common/Callout';
import { CardList } from '../common/CardList';
import { SectionHeading } from '../common/SectionHeading';
import { Words } from '../common/Words';
import { SlotLegend } from '../gear/SlotLegend';
import { EditWeaponButton } from './EditWeaponButton';
import { ForgedCharms } from './ForgedCharms';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList({ suggestions, forgedIds, complete }: LookupOutcome) {
  const query = useAppSelector(selectQuery);
  const header = (
    <View style={styles.header}>
      <Callout
        tone="accent"
        message="No set fits with the charms you own, but one of these would complete the build."
      />
      {lacksWeaponSlots(wilds, query) && (
        <Callout message="Your weapon is set to no slots. If it has some, you may need no new charm.">
          <EditWeaponButton />
        </Callout>
      )}
      {!complete && <Callout message="The lookup stopped after 10 s, so other charms may work too." />}
      {forgedIds.length > 0 && <ForgedCharms forgedIds={forgedIds} />}
      {suggestions.length > 0 && (
        <View style={styles.intro}>
          <SectionHeading title="Charms to hunt" />
          <Words variant="caption" color="inkMuted">
            Each can really roll. Where it says “any”, every skill will do.
          </Words>
          <SlotLegend />
        </View>
      )}
    </View>
  );
  return (
    <CardList
      data={suggestions}
      keyExtractor={charmKey}
      renderItem={({ item, index }) => <SuggestionCard rank={index + 1} suggestion={item} />}
      ListHeaderComponent={header}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={9}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, intro: { gap: space.xs } });
