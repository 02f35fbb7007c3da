import { format } from 'date-fns/format';
import type { Entitlement } from '@/core/entitlement/record';
import { FREE_SET_LIMIT, PERK_DAYS } from '@/core/entitlement/rules';
import type { StoreStatus } from '@/services/billing/billing';
import type { ShareOutcome } from '@/services/share/sharePromo';
import type { Tone } from '@/theme/tokens';

export type OfferOutcome = StoreStatus | ShareOutcome;

export const OUTCOME_MESSAGES: Record<OfferOutcome, { message: string; tone: Tone } | null> = {
  owned: { message: 'Pro is unlocked. Thank you!', tone: 'good' },
  notOwned: { message: 'No Pro purchase was found for this store account.', tone: 'caution' },
  pending: { message: 'Your purchase is pending. Pro unlocks when the store confirms it.', tone: 'caution' },
  unavailable: { message: 'Store unavailable, try again online', tone: 'danger' },
  cancelled: null,
  shared: { message: `Thanks for sharing! ${PERK_DAYS} days without ads were added.`, tone: 'good' },
  keptOnDevice: { message: 'Copying or saving is not a share. Pick an app that sends it.', tone: 'caution' },
  unsupported: { message: 'This browser cannot share. Try one that can, or the phone app.', tone: 'caution' },
  failed: { message: 'Sharing did not work. Try again.', tone: 'danger' },
};

/** A later purchase, refund or expiry can overtake the outcome that is on screen. */
export function isStillTrue(outcome: OfferOutcome, proOwned: boolean, adsHidden: boolean): boolean {
  if (outcome === 'owned') return proOwned;
  if (outcome === 'notOwned') return !proOwned;
  if (outcome === 'shared') return adsHidden;
  return outcome !== 'cancelled';
}

export function statusText({ proOwned, perkExpiresAt }: Entitlement, adsHidden: boolean) {
  const unlimited = `The ${FREE_SET_LIMIT}-set limit is lifted.`;
  if (proOwned) return { title: 'Pro: ads hidden for good', detail: unlimited };
  if (adsHidden && perkExpiresAt !== null) {
    return { title: `Ads hidden until ${format(perkExpiresAt, 'd MMM, HH:mm')}`, detail: unlimited };
  }
  return { title: 'Free with ads', detail: `Every feature, and up to ${FREE_SET_LIMIT} saved sets.` };
}
