import { z } from 'zod';
import { moment } from '../moment';

const momentIfAny = moment.nullable().default(null);

export const entitlementSchema = z.object({
  proOwned: z.boolean(),
  perkExpiresAt: momentIfAny,
  lastAdShownAt: momentIfAny,
  lastAdClosedAt: momentIfAny,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = entitlementSchema.parse({ proOwned: false });
