import { skillLabel } from '@/core/game/skills';
import type { CharmTraits } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { SkillLine } from '../gear/SkillLine';

/** Random charms share four names, so only their skills tell the player which one to wear. */
export function CharmTraitsLine({ charm }: { charm: CharmTraits }) {
  return (
    <SkillLine
      variant="caption"
      color="inkMuted"
      labels={charm.skills.map((skill) => skillLabel(wilds, skill))}
    />
  );
}
