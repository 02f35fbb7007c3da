import { StackScreen } from '@/components/common/StackScreen';

export function ScanScreen() {
  return <StackScreen title="Scan">{null}</StackScreen>;
}
