import { addDays } from 'date-fns/addDays';
import type { Entitlement } from './record';

export const FREE_SET_LIMIT = 10;
export const PERK_DAYS = 7;
export const AD_GAP_MS = 5 * 60_000;

export function adsHidden({ proOwned, perkExpiresAt }: Entitlement, now: number): boolean {
  return proOwned || (perkExpiresAt !== null && now < perkExpiresAt);
}

export function maySave(record: Entitlement, now: number, savedSetCount: number): boolean {
  return adsHidden(record, now) || savedSetCount < FREE_SET_LIMIT;
}

/** Calendar days, so that the perk ends at the same time of day when daylight saving changes. */
export function withShareCompleted(record: Entitlement, now: number): Entitlement {
  return {
    ...record,
    perkExpiresAt: addDays(Math.max(now, record.perkExpiresAt ?? now), PERK_DAYS).getTime(),
  };
}

/** After the clock is set back, an ad that seems to lie in the future counts as shown now. */
export function withNoFutureAds(record: Entitlement, now: number): Entitlement {
  const { lastAdShownAt, lastAdClosedAt } = record;
  if (lastAdAt(record) <= now) return record;
  const clamp = (time: number | null) => (time === null ? null : Math.min(time, now));
  return { ...record, lastAdShownAt: clamp(lastAdShownAt), lastAdClosedAt: clamp(lastAdClosedAt) };
}

/**
 * `quietMs` is the time since launch or since the last ad, on a clock that the player cannot set.
 * It keeps ads out of the first minutes, and keeps the gap when the date jumps forward.
 */
export function mayShowInterstitial(record: Entitlement, now: number, quietMs: number): boolean {
  return !adsHidden(record, now) && Math.min(quietMs, now - lastAdAt(record)) >= AD_GAP_MS;
}

/** An ad has no closing time if the app was killed while it showed. */
function lastAdAt({ lastAdShownAt, lastAdClosedAt }: Entitlement): number {
  return Math.max(lastAdShownAt ?? -Infinity, lastAdClosedAt ?? -Infinity);
}
