import { StackScreen } from '@/components/common/StackScreen';

export function SavedSetScreen() {
  return <StackScreen title="Set">{null}</StackScreen>;
}
