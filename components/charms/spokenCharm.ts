import { charmName, type CharmSpec } from '@/core/charms/traits';
import { skillLabel } from '@/core/game/skills';
import { describeSlots } from '@/core/game/slots';
import { wilds } from '@/core/game/wilds';

/** A whole charm in words, for screen readers. */
export const spokenCharm = (charm: CharmSpec): string =>
  [
    ...charm.skills.map((skill) => skillLabel(wilds, skill)),
    `rarity ${charm.rarity} ${charmName(wilds, charm)}`,
    `slots: ${describeSlots(charm)}`,
  ].join(', ');
