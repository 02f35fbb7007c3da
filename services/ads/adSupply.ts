import type { Clock } from '../clock';
import { withTimeLimit } from '../timeLimit';
import type { AdProvider } from './provider';

export const LOAD_LIMIT_MS = 10_000;
/** Vendors expire a loaded ad after an hour. */
export const STALE_AFTER_MS = 55 * 60_000;

/** Wraps a provider so that the app never waits for an ad, and no failure of one reaches it. */
export function createAdSupply(provider: AdProvider, clock: Clock) {
  let consent: Promise<boolean> | null = null;
  let loading = false;
  let loadedAt: number | null = null;
  let quietSince = clock.uptime();

  // By the date, since a phone's uptime stands still while it sleeps.
  const isReady = () => loadedAt !== null && Math.abs(clock.now() - loadedAt) < STALE_AFTER_MS;

  /** An answer holds until the next launch. A step that failed is tried again. */
  function hasConsent(): Promise<boolean> {
    consent ??= provider.requestConsent().catch(() => {
      consent = null;
      return false;
    });
    return consent;
  }

  return {
    Banner: provider.Banner,
    Overlay: provider.Overlay,
    hasConsent,
    isReady,

    /** Time since launch or since the last interstitial. */
    quietMs: () => clock.uptime() - quietSince,

    async preload(): Promise<void> {
      if (loading || isReady()) return;
      loading = true;
      try {
        if (!(await hasConsent())) return;
        await withTimeLimit(provider.loadInterstitial(), LOAD_LIMIT_MS);
        loadedAt = clock.now();
      } catch {
        loadedAt = null;
      } finally {
        loading = false;
      }
    },

    /** Resolves to whether an ad is now on screen. */
    async show(): Promise<boolean> {
      if (!isReady()) return false;
      loadedAt = null;
      try {
        await provider.show();
      } catch {
        return false;
      }
      quietSince = clock.uptime();
      return true;
    },

    onClosed: (listener: () => void) =>
      provider.onClosed(() => {
        quietSince = clock.uptime();
        listener();
      }),
  };
}
