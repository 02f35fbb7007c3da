import { FREE_SET_LIMIT } from '@/core/entitlement/rules';
import { statusText } from '@/features/entitlement/messages';
import { selectAdsHidden, selectEntitlement, selectWaitingSet } from '@/features/entitlement/slice';
import { useAppSelector } from '@/hooks/useStore';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { OfferHeading } from './OfferHeading';

export function EntitlementStatus() {
  const record = useAppSelector(selectEntitlement);
  const adsHidden = useAppSelector(selectAdsHidden);
  const waitingSet = useAppSelector(selectWaitingSet);
  if (waitingSet && !adsHidden) {
    return (
      <Callout
        message={`Your ${FREE_SET_LIMIT} free sets are used. Unlock more, and this set will be saved.`}
      />
    );
  }
  return (
    <Panel role="status">
      <OfferHeading
        icon={adsHidden ? 'checkmark-circle-outline' : 'megaphone-outline'}
        tone={adsHidden ? 'good' : 'neutral'}
        {...statusText(record, adsHidden)}
      />
    </Panel>
  );
}
