import { useEffect, useState, useSyncExternalStore } from 'react';
import { createListeners } from '../listeners';
import type { AdProvider, BannerProps, OverlayProps } from './provider';

/** Shows the app's own ads. They arrive at once, unless `deliver` is slow or rejects. */
export function createLocalAds(deliver: () => Promise<void> = async () => undefined): AdProvider {
  const changes = createListeners();
  const closings = createListeners();
  let loaded = false;
  let showing = false;

  function close() {
    if (!showing) return;
    showing = false;
    changes.tell();
    closings.tell();
  }

  function Banner({ houseAd }: BannerProps) {
    const [delivered, setDelivered] = useState(false);
    useEffect(() => {
      deliver().then(
        () => setDelivered(true),
        () => setDelivered(false),
      );
    }, []);
    return delivered ? houseAd : null;
  }

  function Overlay({ houseAd }: OverlayProps) {
    return useSyncExternalStore(changes.add, () => showing) ? houseAd(close) : null;
  }

  return {
    // The app's own ads collect nothing, so there is nothing to ask.
    requestConsent: async () => true,
    async loadInterstitial() {
      await deliver();
      loaded = true;
    },
    async show() {
      if (!loaded || showing) throw new Error('No interstitial is ready');
      loaded = false;
      showing = true;
      changes.tell();
    },
    onClosed: closings.add,
    Banner,
    Overlay,
  };
}
