import { TabScreen } from '@/components/common/TabScreen';

export function WishlistScreen() {
  return <TabScreen title="Wishlist">{null}</TabScreen>;
}
