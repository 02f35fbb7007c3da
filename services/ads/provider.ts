import type { ComponentType, ReactNode } from 'react';

export type BannerProps = {
  /** The app's own ad, for a provider that has no other to show. */
  houseAd: ReactNode;
};

export type OverlayProps = { houseAd: (close: () => void) => ReactNode };

/** All that the app asks of an ad vendor. testing/adProviderContract.tsx holds an adapter to it. */
export type AdProvider = {
  /** Called before any ad is requested. Resolves to whether ads may be requested. */
  requestConsent(): Promise<boolean>;
  /** Resolves once an ad is ready, and rejects if there is none. */
  loadInterstitial(): Promise<void>;
  /** Shows the loaded ad at once and resolves, or rejects. Each load allows one show. */
  show(): Promise<void>;
  /** Fires once for each ad that was shown. Returns a function that stops listening. */
  onClosed(listener: () => void): () => void;
  /** Sizes itself, and draws nothing while it has no ad. */
  Banner: ComponentType<BannerProps>;
  /** Mounted above the app, for a provider that draws its interstitial in React. */
  Overlay?: ComponentType<OverlayProps>;
};
