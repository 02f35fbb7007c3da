import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { ScrollBody } from '@/components/common/ScrollBody';
import { StackScreen } from '@/components/common/StackScreen';
import { Words } from '@/components/common/Words';
import { CompareSection } from '@/components/search/CompareSection';
import { SaveSetButton } from '@/components/search/SaveSetButton';
import { wilds } from '@/core/game/wilds';
import { compareSets } from '@/core/sets/compareSets';
import { selectPinnedSets, selectSearchedQuery } from '@/features/search/selectors';
import { useAppSelector } from '@/hooks/useStore';
import { space } from '@/theme/tokens';

export function CompareScreen() {
  const query = useAppSelector(selectSearchedQuery);
  const pinned = useAppSelector(selectPinnedSets);
  if (pinned.length === 0) {
    return (
      <StackScreen title="Compare">
        <ScrollBody>
          <EmptyState
            icon="pin-outline"
            message="The results changed"
            detail="Go back and pin two or three sets."
          />
        </ScrollBody>
      </StackScreen>
    );
  }
  const ranks = pinned.map(({ rank }) => rank);
  const sets = pinned.map(({ set }) => set);
  const columnTitles = ranks.map((rank) => (
    <Words key={rank} variant="subheading" color="accent" style={styles.column}>
      Set {rank}
    </Words>
  ));
  const saveButtons = pinned.map((pin) => (
    <SaveSetButton key={pin.rank} {...pin} query={query} style={styles.column} />
  ));
  return (
    <StackScreen title="Compare" toolbar={<Row>{columnTitles}</Row>} footer={<Row>{saveButtons}</Row>}>
      <ScrollBody contentContainerStyle={styles.table}>
        {compareSets(wilds, query, sets).map((section) => (
          <CompareSection key={section.title} {...section} ranks={ranks} />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 }, table: { gap: space.sm, padding: space.sm } });
