import { sacrifices } from '@/core/sets/queryHints';
import type { LookupOutcome } from '@/core/solver/types';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { ScrollBody } from '../common/ScrollBody';
import { Words } from '../common/Words';
import { BlockingSkill } from './BlockingSkill';
import { EditSkillsButton } from './EditSkillsButton';
import { EditWeaponButton } from './EditWeaponButton';

const ONE_IS_ENOUGH =
  'Any one of these changes lets a charm complete it, smallest sacrifice first. Tap one to search again.';
const NONE_IS_ENOUGH =
  'Lowering one skill is not enough. These cannot be had together at these levels, so start by dropping one.';

export type LookupProps = { lookup: LookupOutcome; onLower: (skillId: string) => void };

export function BlockedBuild({ lookup, onLower }: LookupProps) {
  const hasBlockers = lookup.blockers.length > 0;
  const changes = sacrifices(lookup);
  return (
    <ScrollBody>
      <Panel role="group" aria-label="Skills that block the build">
        <Words role="alert" variant="subheading">
          No obtainable charm completes this build; try lowering a skill level
        </Words>
        {changes.length > 0 && <Words color="inkMuted">{hasBlockers ? ONE_IS_ENOUGH : NONE_IS_ENOUGH}</Words>}
        {changes.map((change) => (
          <BlockingSkill key={change.skillId} {...change} onPress={() => onLower(change.skillId)} />
        ))}
      </Panel>
      {!lookup.complete && (
        <Callout message="The lookup stopped after 10 s, before it had tried every skill." />
      )}
      <EditSkillsButton />
      <EditWeaponButton />
    </ScrollBody>
  );
}
