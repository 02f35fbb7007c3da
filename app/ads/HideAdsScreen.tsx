import { BuyButton } from '@/components/ads/BuyButton';
import { EntitlementStatus } from '@/components/ads/EntitlementStatus';
import { ProCard } from '@/components/ads/ProCard';
import { RestoreButton } from '@/components/ads/RestoreButton';
import { ShareOffer } from '@/components/ads/ShareOffer';
import { Callout } from '@/components/common/Callout';
import { ScrollBody } from '@/components/common/ScrollBody';
import { StackScreen } from '@/components/common/StackScreen';
import { OUTCOME_MESSAGES } from '@/features/entitlement/messages';
import { selectEntitlement } from '@/features/entitlement/slice';
import { useHideAdsOffer } from '@/hooks/useHideAdsOffer';
import { useAppSelector } from '@/hooks/useStore';

export function HideAdsScreen() {
  const { proOwned } = useAppSelector(selectEntitlement);
  const { outcome, buy, restore, share } = useHideAdsOffer();
  const message = outcome && OUTCOME_MESSAGES[outcome];
  return (
    <StackScreen
      title="Hide Ads"
      trailing={<RestoreButton onPress={restore} />}
      footer={message && <Callout {...message} />}
    >
      <ScrollBody>
        <EntitlementStatus />
        <ProCard>{!proOwned && <BuyButton onPress={buy} />}</ProCard>
        {!proOwned && <ShareOffer onShare={share} />}
      </ScrollBody>
    </StackScreen>
  );
}
