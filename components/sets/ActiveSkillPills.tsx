import { skillLabel } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { activeSkills } from '@/core/sets/setSkills';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

/** Skills that were not asked for are grey and carry a plus, so colour is not their only mark. */
export function ActiveSkillPills({ set, query }: { set: ArmorSet; query: SearchQuery }) {
  return (
    <Row wrap gap="xs">
      {activeSkills(wilds, query, set).map((skill) => (
        <Pill
          key={skill.skillId}
          tone={skill.requested ? 'accent' : 'neutral'}
          label={`${skill.requested ? '' : '+ '}${skillLabel(wilds, skill)}`}
        />
      ))}
    </Row>
  );
}
