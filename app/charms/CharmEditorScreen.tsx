import { StackScreen } from '@/components/common/StackScreen';

export function CharmEditorScreen() {
  return <StackScreen title="Add charm">{null}</StackScreen>;
}
