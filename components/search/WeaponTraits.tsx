import { skillName, UNKNOWN_ITEM } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { removedOptionIds } from '@/core/sets/customWeapon';
import { weaponOf } from '@/core/sets/gear';
import type { SearchQuery } from '@/core/sets/query';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { SlotGlyphs } from '../gear/SlotGlyphs';

/** The slots and the bonus pieces that the weapon brings to a set. */
export function WeaponTraits({ query }: { query: SearchQuery }) {
  const { slots, skills } = weaponOf(wilds, query);
  return (
    <Row wrap gap="xs">
      <SlotGlyphs weaponSlots={slots} />
      {skills.map(({ skillId, level }) => (
        <Pill key={skillId} label={`${skillName(wilds, skillId)} · ${level} piece`} />
      ))}
      {removedOptionIds(wilds, query).map((id) => (
        <Pill key={id} tone="caution" label={UNKNOWN_ITEM} />
      ))}
    </Row>
  );
}
