import { Fragment, useState } from 'react';
import { highToLow, MAX_SLOT_LEVEL, MAX_SLOTS } from '@/core/game/slots';
import { Panel } from '../common/Panel';
import { Segments } from '../common/Segments';
import { Words } from '../common/Words';

const LEVEL_CHOICES = Array.from({ length: MAX_SLOT_LEVEL + 1 }, (_, value) => ({
  value,
  label: value === 0 ? 'None' : `Lv ${value}`,
}));

type Props = { initialSlots: number[]; onChange: (slots: number[]) => void };

export function FixedSlotsForm({ initialSlots, onChange }: Props) {
  // Held here with its gaps: the query's list is sorted, which would move a choice to another row.
  const [levels, setLevels] = useState(() =>
    Array.from({ length: MAX_SLOTS }, (_, at) => initialSlots[at] ?? 0),
  );
  const setLevel = (slot: number, level: number) => {
    const next = levels.map((old, at) => (at === slot ? level : old));
    setLevels(next);
    onChange(highToLow(next.filter((kept) => kept > 0)));
  };
  return (
    <Panel>
      {levels.map((level, slot) => (
        <Fragment key={slot}>
          <Words variant="strong">Slot {slot + 1}</Words>
          <Segments
            label={`Slot ${slot + 1}`}
            choices={LEVEL_CHOICES}
            value={level}
            onChange={(next) => setLevel(slot, next)}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
