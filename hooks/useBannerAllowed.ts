import { useEffect, useState } from 'react';
import { selectAdsHidden } from '@/features/entitlement/slice';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** A player whose ads are hidden is never asked for consent. */
export function useBannerAllowed(): boolean {
  const { ads } = useServices();
  const adsHidden = useAppSelector(selectAdsHidden);
  const [consented, setConsented] = useState(false);
  useEffect(() => {
    if (!adsHidden) void ads.hasConsent().then(setConsented);
  }, [ads, adsHidden]);
  return consented && !adsHidden;
}
