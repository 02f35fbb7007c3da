import { isSamePattern } from '@/core/charms/traits';
import { describeSlots, patternKey } from '@/core/game/slots';
import type { SlotPattern } from '@/core/game/types';
import { ChoiceChip } from '../common/ChoiceChip';
import { SlotGlyphs } from '../gear/SlotGlyphs';

type Props = {
  patterns: SlotPattern[];
  chosen: SlotPattern | null;
  onChoose: (pattern: SlotPattern) => void;
};

export function PatternChips({ patterns, chosen, onChoose }: Props) {
  return patterns.map((pattern) => (
    <ChoiceChip
      key={patternKey(pattern)}
      label={describeSlots(pattern)}
      chosen={isSamePattern(pattern, chosen)}
      onPress={() => onChoose(pattern)}
    >
      <SlotGlyphs {...pattern} />
    </ChoiceChip>
  ));
}
