import { patternChoices } from '@/core/charms/draft';
import { wilds } from '@/core/game/wilds';
import type { CharmDraftControls } from '@/hooks/useCharmDraft';
import { Words } from '../common/Words';
import { ChipGroup } from './ChipGroup';
import { PatternChips } from './PatternChips';
import { RarityChip } from './RarityChip';
import { SkillField } from './SkillField';

type Props = { controls: CharmDraftControls; onOpenSkill: (at: number) => void };

export function RandomCharmFields({ controls: { draft, changeDraft, setPick }, onOpenSkill }: Props) {
  const name = wilds.charmRarities.find((row) => row.rarity === draft.rarity)?.name;
  return (
    <>
      <ChipGroup label="Rarity">
        {wilds.charmRarities.map(({ rarity }) => (
          <RarityChip
            key={rarity}
            rarity={rarity}
            chosen={rarity === draft.rarity}
            onPress={() => changeDraft({ rarity })}
          />
        ))}
        {name && <Words color="inkMuted">{name}</Words>}
      </ChipGroup>
      {draft.picks.map((_, at) => (
        <SkillField
          key={at}
          draft={draft}
          at={at}
          onOpen={() => onOpenSkill(at)}
          onChange={(pick) => setPick(at, pick)}
        />
      ))}
      {draft.rarity !== null && (
        <ChipGroup label="Slots">
          <PatternChips
            patterns={patternChoices(wilds, draft)}
            chosen={draft.pattern}
            onChoose={(pattern) => changeDraft({ pattern })}
          />
        </ChipGroup>
      )}
    </>
  );
}
