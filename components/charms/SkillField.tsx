import { canEndAt, skillChoices, type CharmDraft, type SkillPick } from '@/core/charms/draft';
import { skillName } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { ChoiceChip } from '../common/ChoiceChip';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';
import { ChipGroup } from './ChipGroup';
import { SelectField } from './SelectField';

type Props = {
  draft: CharmDraft;
  at: number;
  onOpen: () => void;
  onChange: (pick: SkillPick | null) => void;
};

export function SkillField({ draft, at, onOpen, onChange }: Props) {
  const label = `Skill ${at + 1}`;
  const pick = draft.picks[at];
  const choices = skillChoices(wilds, draft, at);
  const isOptional = canEndAt(wilds, draft, at);
  const isWaiting = draft.rarity === null || draft.picks.slice(0, at).some((earlier) => !earlier?.level);
  const levels = choices.find((choice) => choice.skillId === pick?.skillId)?.levels ?? [];

  function placeholder() {
    if (choices.length === 0) return 'None on this charm';
    if (isWaiting) return 'Fill in the fields above';
    return isOptional ? 'None, or pick a skill' : 'Pick a skill';
  }

  return (
    <ChipGroup label={label} role="group">
      <SelectField
        label={label}
        value={pick ? skillName(wilds, pick.skillId) : undefined}
        placeholder={placeholder()}
        disabled={!pick && (isWaiting || choices.length === 0)}
        onPress={onOpen}
      />
      {pick && (
        <Row wrap role="radiogroup" aria-label={`${label} level`}>
          {levels.map((level) => (
            <ChoiceChip
              key={level}
              label={`Lv ${level}`}
              chosen={level === pick.level}
              onPress={() => onChange({ ...pick, level })}
            />
          ))}
        </Row>
      )}
      {pick && isOptional && (
        <IconAction icon="close" label={`Remove ${label}`} onPress={() => onChange(null)} />
      )}
    </ChipGroup>
  );
}
