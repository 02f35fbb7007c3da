import { TabScreen } from '@/components/common/TabScreen';

export function CharmsScreen() {
  return <TabScreen title="Charms">{null}</TabScreen>;
}
