import { StackScreen } from '@/components/common/StackScreen';

export function CompareScreen() {
  return <StackScreen title="Compare">{null}</StackScreen>;
}
