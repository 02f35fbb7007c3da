import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { SetCounter } from '@/components/ads/SetCounter';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { TabScreen } from '@/components/common/TabScreen';
import { SavedSetRow } from '@/components/savedSets/SavedSetRow';
import { CollectionList } from '@/components/storage/CollectionList';
import { selectSavedSets } from '@/features/savedSets/slice';
import { useAppSelector } from '@/hooks/useStore';

export function MySetsScreen() {
  const navigation = useNavigation();
  const sets = useAppSelector(selectSavedSets);
  const open = useCallback((setId: string) => navigation.navigate('SavedSet', { setId }), [navigation]);
  return (
    <TabScreen title="My Sets" trailing={<SetCounter />}>
      <CollectionList
        name="savedSets"
        records={sets}
        renderItem={({ item }) => <SavedSetRow set={item} onOpen={open} />}
        empty={
          <EmptyState
            icon="shield-outline"
            message="No saved sets yet"
            detail="Tap Save on a search result to keep it here."
          >
            <ActionButton
              look="tinted"
              label="Find a set"
              onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
