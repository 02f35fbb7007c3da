import { TabScreen } from '@/components/common/TabScreen';

export function MySetsScreen() {
  return <TabScreen title="My Sets">{null}</TabScreen>;
}
