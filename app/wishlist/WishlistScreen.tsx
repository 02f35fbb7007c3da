import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { TabScreen } from '@/components/common/TabScreen';
import { CollectionList } from '@/components/storage/CollectionList';
import { WishCard } from '@/components/wishlist/WishCard';
import { selectWishesHuntedFirst } from '@/features/wishlist/slice';
import { deleteWish } from '@/features/wishlist/thunks';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useAppSelector } from '@/hooks/useStore';

export function WishlistScreen() {
  const navigation = useNavigation();
  const wishes = useAppSelector(selectWishesHuntedFirst);
  const remove = useSingleTap(deleteWish);
  return (
    <TabScreen title="Wishlist">
      <CollectionList
        name="wishlist"
        records={wishes}
        renderItem={({ item }) => <WishCard wish={item} onDelete={remove} />}
        empty={
          <EmptyState
            icon="star-outline"
            message="Charms you want to hunt will appear here."
            detail="When no set fits a search, you are shown the charms that would complete it."
          >
            <ActionButton
              look="tinted"
              label="Plan a build"
              onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
