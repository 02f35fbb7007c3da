import { UNKNOWN_ITEM } from '@/core/game/skills';
import { describeSlots } from '@/core/game/slots';
import type { WeaponOption } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { chosenOption, offeredOptions, removedOptionIds, withOption } from '@/core/sets/customWeapon';
import type { SearchQuery } from '@/core/sets/query';
import { ChoiceRow } from '../common/ChoiceRow';
import { Panel } from '../common/Panel';
import { RemovableChip } from '../common/RemovableChip';
import { Row } from '../common/Row';
import type { Choice } from '../common/Segments';
import { Words } from '../common/Words';

const TYPE_CHOICES = wilds.weaponTypes.map(({ id, name }) => ({ value: id, label: name }));
const NO_BONUS = { value: null, label: 'None' };

const choiceOf = ({ id, name, effect }: WeaponOption): Choice<string | null> => ({
  value: id,
  label: name,
  detail: effect.skillId
    ? wilds.skillById.get(effect.skillId)?.bonusNames?.join(', ')
    : `Slots: ${describeSlots({ slots: [], weaponSlots: effect.slots ?? [] })}`,
});

type Props = { query: SearchQuery; onChange: (edit: Partial<SearchQuery>) => void };

export function CustomWeaponForm({ query, onChange }: Props) {
  const ids = query.customWeaponOptionIds;
  const optionRow = (label: string, category: WeaponOption['category']) => {
    const choices = offeredOptions(wilds, ids, category).map(choiceOf);
    if (choices.length === 0) return null;
    return (
      <ChoiceRow
        label={label}
        choices={category === 'base' ? choices : [NO_BONUS, ...choices]}
        value={chosenOption(wilds, ids, category)?.id ?? null}
        onChange={(id) => onChange({ customWeaponOptionIds: withOption(wilds, ids, category, id) })}
      />
    );
  };
  return (
    <Panel>
      <ChoiceRow
        label="Weapon type"
        choices={TYPE_CHOICES}
        value={query.weaponTypeId}
        onChange={(weaponTypeId) => onChange({ weaponTypeId })}
      />
      {optionRow('Base', 'base')}
      {optionRow('Set bonus', 'setBonus')}
      {optionRow('Group bonus', 'groupBonus')}
      {removedOptionIds(wilds, query).map((removedId) => (
        <Row key={removedId}>
          <RemovableChip
            label={UNKNOWN_ITEM}
            spokenLabel={`Remove ${UNKNOWN_ITEM}`}
            onRemove={() => onChange({ customWeaponOptionIds: ids.filter((id) => id !== removedId) })}
          />
        </Row>
      ))}
      <Words variant="caption" color="inkMuted">
        Only a Gogma Artian takes bonuses. Each counts as one armor piece.
      </Words>
    </Panel>
  );
}
