import { createLocalAds } from './localAds';

/** A vendor's adapter goes here. */
export const deviceAds = createLocalAds();
