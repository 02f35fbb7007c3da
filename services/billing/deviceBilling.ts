import { createStoreBilling } from './storeBilling';

export const deviceBilling = createStoreBilling();
