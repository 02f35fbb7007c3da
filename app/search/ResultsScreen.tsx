import { StackScreen } from '@/components/common/StackScreen';

export function ResultsScreen() {
  return <StackScreen title="Results">{null}</StackScreen>;
}
