import { createAdSupply } from './ads/adSupply';
import { deviceAds } from './ads/deviceAds';
import { deviceBilling } from './billing/deviceBilling';
import { deviceClock } from './clock';
import { lightTap } from './haptics';
import { newId } from './newId';
import { sharePromo } from './share/sharePromo';
import { deviceStorage } from './storage/keyValueStore';

export const deviceServices = {
  clock: deviceClock,
  newId,
  lightTap,
  storage: deviceStorage,
  ads: createAdSupply(deviceAds, deviceClock),
  billing: deviceBilling,
  sharePromo,
};

/** The outside world. Thunks get it as their third argument, so a test can swap any part. */
export type Services = typeof deviceServices;
