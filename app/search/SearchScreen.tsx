import { TabScreen } from '@/components/common/TabScreen';

export function SearchScreen() {
  return <TabScreen title="Search">{null}</TabScreen>;
}
