import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { AdTip } from '@/components/ads/AdTip';
import { HouseBanner } from '@/components/ads/HouseBanner';
import { useAdTip } from '@/hooks/useAdTip';
import { useBannerAllowed } from '@/hooks/useBannerAllowed';
import { useOpenHideAds } from '@/hooks/useOpenHideAds';
import { useServices } from '@/hooks/useServices';

/** The banner takes a row of its own on the four tabs, so it covers nothing and is on no other screen. */
export function TabBarWithBanner(props: BottomTabBarProps) {
  const { Banner } = useServices().ads;
  const bannerAllowed = useBannerAllowed();
  const tipDue = useAdTip();
  const tabsInView = useIsFocused();
  const openHideAds = useOpenHideAds();
  return (
    <>
      {bannerAllowed && <Banner houseAd={<HouseBanner onPress={openHideAds} />} />}
      <BottomTabBar {...props} />
      {tipDue && tabsInView && <AdTip onPress={openHideAds} />}
    </>
  );
}
