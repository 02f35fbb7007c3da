import { ScrollView, StyleSheet } from 'react-native';
import type { SearchQuery } from '@/core/sets/query';
import { queryEdited } from '@/features/search/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { RemovableChip } from '../common/RemovableChip';
import { Words } from '../common/Words';
import { ExcludedPieces } from './ExcludedPieces';

/** The armor that the results leave out. A tap on a chip lets it back in. */
export function LimitsBar({ query: { maxRarity, excludedPieceIds } }: { query: SearchQuery }) {
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Words variant="caption" color="inkMuted">
        Excluded
      </Words>
      {maxRarity !== null && (
        <RemovableChip
          label={`Above rarity ${maxRarity}`}
          spokenLabel={`Allow armor above rarity ${maxRarity} again`}
          onRemove={() => dispatch(queryEdited({ maxRarity: null }))}
        />
      )}
      <ExcludedPieces pieceIds={excludedPieceIds} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -space.sm },
  chips: { alignItems: 'center', gap: space.sm },
});
