import type { OwnedCharm } from '../sets/armorSet';

export type CharmSource = 'scan' | 'manual';

/** Times are milliseconds since 1970. */
export type RegisteredCharm = OwnedCharm & { source: CharmSource; createdAt: number; editedAt?: number };
