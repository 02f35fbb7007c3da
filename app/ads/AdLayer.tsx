import type { ReactNode } from 'react';
import { HouseInterstitial } from '@/components/ads/HouseInterstitial';
import { useEntitlementWatch } from '@/hooks/useEntitlementWatch';
import { useOpenHideAds } from '@/hooks/useOpenHideAds';
import { useServices } from '@/hooks/useServices';

export function AdLayer({ children }: { children: ReactNode }) {
  useEntitlementWatch();
  const { Overlay } = useServices().ads;
  const openHideAds = useOpenHideAds();

  const houseAd = (close: () => void) => (
    <HouseInterstitial
      onClose={close}
      onOpenOffer={() => {
        close();
        openHideAds();
      }}
    />
  );

  return (
    <>
      {children}
      {Overlay && <Overlay houseAd={houseAd} />}
    </>
  );
}
