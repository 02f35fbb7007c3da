import { StackScreen } from '@/components/common/StackScreen';

export function HideAdsScreen() {
  return <StackScreen title="Hide Ads">{null}</StackScreen>;
}
