import { z } from 'zod';

export const skillLevelSchema = z.object({ skillId: z.string(), level: z.number() });

/** The shape of a query. Whether the game allows its values is for `queryProblem` to say. */
export const searchQuerySchema = z.object({
  skills: z.array(skillLevelSchema),
  weaponMode: z.enum(['fixed', 'custom']),
  weaponSlots: z.array(z.number()).default([]),
  customWeaponOptionIds: z.array(z.string()).default([]),
  /** Only names the custom weapon. */
  weaponTypeId: z.string().nullable().default(null),
  transcended: z.boolean().default(false),
  maxRarity: z.number().nullable().default(null),
  excludedPieceIds: z.array(z.string()).default([]),
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const EMPTY_QUERY: SearchQuery = searchQuerySchema.parse({ skills: [], weaponMode: 'fixed' });
