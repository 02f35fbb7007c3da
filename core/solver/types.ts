import type { CharmTraits, SkillLevel } from '../game/types';
import type { ArmorSet } from '../sets/armorSet';

/** How a long job shares the thread with the screen. */
export type Pacing = {
  clock: { uptime(): number; pause(): Promise<void> };
  /** Once aborted, the job stops at its next pause and gives what it has. */
  signal?: { aborted: boolean };
  /** Called at each pause, with a share from 0 to 1. */
  onProgress?: (share: number) => void;
};

/** `complete` is false when the job was cancelled or met the time limit. */
export type SearchOutcome = { sets: ArmorSet[]; complete: boolean };

/** A charm to hunt. `skills` holds only what the build needs, and `exampleSkills` one whole roll of it. */
export type Suggestion = CharmTraits & { exampleSkills: SkillLevel[] };

export type LookupOutcome = {
  complete: boolean;
  suggestions: Suggestion[];
  /** Every forged charm that completes the build. */
  forgedIds: string[];
  /** True only once it is proven that no obtainable charm completes the build. */
  impossible: boolean;
  /** Each skill that is enough to lower, with the highest level that works; smallest sacrifice first. */
  blockers: SkillLevel[];
  /** Without blockers: skills that cannot be had together, though any fewer of them can. */
  conflictIds: string[];
  /** Set when the rarity cap and exclusions leave no armor to wear, whatever the skills. */
  noArmorLeft: boolean;
};
