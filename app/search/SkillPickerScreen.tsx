import { StackScreen } from '@/components/common/StackScreen';

export function SkillPickerScreen() {
  return <StackScreen title="Skills">{null}</StackScreen>;
}
