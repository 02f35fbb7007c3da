import type { PanelReading } from '@/core/scan/types';
import { candidateEdited } from '@/features/scan/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { ChipGroup } from '../charms/ChipGroup';
import { PatternChips } from '../charms/PatternChips';

type Props = { id: number; reading: Extract<PanelReading, { status: 'needsSlots' }> };

export function SlotQuestion({ id, reading: { rarity, skills, patterns } }: Props) {
  const dispatch = useAppDispatch();
  return (
    <ChipGroup label="Which slots does it have?">
      <PatternChips
        patterns={patterns}
        chosen={null}
        onChoose={(pattern) => dispatch(candidateEdited({ id, charm: { rarity, skills, ...pattern } }))}
      />
    </ChipGroup>
  );
}
