import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { CharmCount } from '@/components/charms/CharmCount';
import { CharmFilterPanel } from '@/components/charms/CharmFilterPanel';
import { CharmRow } from '@/components/charms/CharmRow';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { TabScreen } from '@/components/common/TabScreen';
import { CollectionList } from '@/components/storage/CollectionList';
import type { RegisteredCharm } from '@/core/charms/records';
import { deleteCharm } from '@/features/charms/thunks';
import { selectIsOpen } from '@/features/storage/slice';
import { useCharmFilter } from '@/hooks/useCharmFilter';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useAppSelector } from '@/hooks/useStore';

const NO_CHARMS = (
  <EmptyState
    icon="diamond-outline"
    message="No charms yet — scan or add one."
    detail="Searches use only the charms that you register here."
  />
);
const NO_MATCH = (
  <EmptyState icon="search-outline" message="No charm matches" detail="Try fewer words or filters." />
);

export function CharmsScreen() {
  const navigation = useNavigation();
  const isLoaded = useAppSelector((state) => selectIsOpen(state, 'charms'));
  const { charms, shown, filter, setFilter, clear } = useCharmFilter();
  const [showsFilters, setShowsFilters] = useState(false);
  const list = useRef<FlatList<RegisteredCharm>>(null);
  const edit = useCallback(
    (charmId: string) => navigation.navigate('CharmEditor', { charmId }),
    [navigation],
  );
  const remove = useSingleTap(deleteCharm);
  const hasCharms = charms.length > 0;

  const scrollToTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  function toggleFilters() {
    setShowsFilters(!showsFilters);
    scrollToTop();
  }
  const search = useCallback(
    (text: string) => {
      setFilter((old) => ({ ...old, text }));
      scrollToTop();
    },
    [setFilter, scrollToTop],
  );

  return (
    <TabScreen
      title="Charms"
      trailing={
        hasCharms && (
          <ActionButton
            look={showsFilters ? 'tinted' : 'plain'}
            size="small"
            icon="options-outline"
            label="Filter"
            spokenLabel={showsFilters ? 'Hide filters' : 'Filter'}
            onPress={toggleFilters}
          />
        )
      }
      toolbar={hasCharms && <SearchField label="Search charms" value={filter.text} onChange={search} />}
      footer={
        isLoaded && (
          <Row wrap>
            <ActionButton
              look="tinted"
              label="Add manually"
              onPress={() => navigation.navigate('CharmEditor')}
              style={styles.action}
            />
            <ActionButton
              icon="scan-outline"
              label="Scan"
              onPress={() => navigation.navigate('Scan')}
              style={styles.action}
            />
          </Row>
        )
      }
    >
      <CollectionList
        ref={list}
        name="charms"
        records={shown}
        renderItem={({ item }) => <CharmRow charm={item} onEdit={edit} onDeleteTap={remove} />}
        header={
          hasCharms && (
            <>
              {showsFilters && <CharmFilterPanel charms={charms} filter={filter} onChange={setFilter} />}
              <CharmCount shown={shown.length} total={charms.length} onClear={clear} />
            </>
          )
        }
        empty={hasCharms ? NO_MATCH : NO_CHARMS}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 136 } });
