import { StackScreen } from '@/components/common/StackScreen';

export function WeaponSetupScreen() {
  return <StackScreen title="Weapon">{null}</StackScreen>;
}
