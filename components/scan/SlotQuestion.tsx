import { textKey, type Candidate } from '@/core/scan/candidates/candidate';
import { candidateEdited } from '@/features/scan/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { ChipGroup } from '../charms/ChipGroup';
import { PatternChips } from '../charms/PatternChips';

/** For a row whose slots could not be read. It stays once answered, so that a wrong tap is mended with another. */
export function SlotQuestion({ candidate: { id, reading, edited } }: { candidate: Candidate }) {
  const dispatch = useAppDispatch();
  if (reading.status !== 'needsSlots' || textKey(edited ?? reading) !== textKey(reading)) return null;
  const { rarity, skills, patterns } = reading;
  return (
    <ChipGroup label="Which slots does it have?">
      <PatternChips
        patterns={patterns}
        chosen={edited ?? null}
        onChoose={(pattern) => dispatch(candidateEdited({ id, charm: { rarity, skills, ...pattern } }))}
      />
    </ChipGroup>
  );
}
