import { z } from 'zod';

const moment = z.number().nullable().default(null);

/** Times are milliseconds since 1970. */
export const entitlementSchema = z.object({
  proOwned: z.boolean(),
  perkExpiresAt: moment,
  lastAdShownAt: moment,
  lastAdClosedAt: moment,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = entitlementSchema.parse({ proOwned: false });
