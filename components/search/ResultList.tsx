import { StyleSheet, View } from 'react-native';
import type { SearchQuery } from '@/core/sets/query';
import type { SearchOutcome } from '@/core/solver/types';
import { space } from '@/theme/tokens';
import { Callout } from '../common/Callout';
import { CardList } from '../common/CardList';
import { Words } from '../common/Words';
import { SlotLegend } from '../gear/SlotLegend';
import { ResultCard } from './ResultCard';

export function ResultList({ sets, complete, query }: SearchOutcome & { query: SearchQuery }) {
  const count = sets.length === 1 ? '1 set' : `${sets.length} sets`;
  return (
    <CardList
      data={sets}
      keyExtractor={(set) => set.pieceIds.join()}
      renderItem={({ item, index }) => <ResultCard rank={index + 1} set={item} query={query} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {!complete && (
            <Callout message="The search stopped after 10 s. These are partial results, so better sets may exist." />
          )}
          <Words variant="caption" color="inkMuted">
            {count}, by defense, then open slots. Skills with + come free.
          </Words>
          <SlotLegend />
        </View>
      }
      // A card fills most of a screen, and drawing one at a time leaves the thread free for taps.
      initialNumToRender={1}
      maxToRenderPerBatch={1}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.xs } });
