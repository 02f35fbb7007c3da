import { FREE_SET_LIMIT, PERK_DAYS } from '@/core/entitlement/rules';
import { selectAdsHidden } from '@/features/entitlement/slice';
import { useAppSelector } from '@/hooks/useStore';
import { readStoreSettings } from '@/services/storeSettings';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { OfferHeading } from './OfferHeading';

export function ShareOffer({ onShare }: { onShare: () => void }) {
  const perkRunning = useAppSelector(selectAdsHidden);
  if (!readStoreSettings().sharePerkOffered) return null;
  return (
    <Panel>
      <OfferHeading
        icon="gift-outline"
        title={perkRunning ? `Share for ${PERK_DAYS} more days` : `Share for ${PERK_DAYS} ad-free days`}
        detail={`No ads, and no ${FREE_SET_LIMIT}-set limit.`}
      />
      <ActionButton look="tinted" icon="share-social-outline" label="Share" onPress={onShare} />
      <Words variant="caption" color="inkMuted">
        The post holds a fixed message and the store link, never your sets or charms.
      </Words>
    </Panel>
  );
}
