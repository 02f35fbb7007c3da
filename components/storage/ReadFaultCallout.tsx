import { useState } from 'react';
import { COLLECTIONS } from '@/features/storage/collections';
import { loadCollection, recoverCollection } from '@/features/storage/loading';
import { selectStanding, type CollectionName, type ReadFault } from '@/features/storage/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ActionButton } from '../common/ActionButton';
import { Callout } from '../common/Callout';
import { Words } from '../common/Words';

const WORDING: Record<ReadFault, { cause: string; advice: string; action: string; setback: string }> = {
  failed: {
    cause: 'The device’s storage did not answer.',
    advice: 'Nothing was changed.',
    action: 'Try again',
    setback: 'It failed again. Restarting the device may help.',
  },
  slow: {
    cause: 'The device’s storage is slow.',
    advice: 'Loading goes on, and nothing was changed.',
    action: 'Try again',
    setback: 'It failed again. Restarting the device may help.',
  },
  damaged: {
    cause: 'The stored data is damaged.',
    advice: 'Recover keeps a copy of it, then goes on with whatever is still whole.',
    action: 'Recover',
    setback: 'The copy could not be made, so nothing was changed. Free some space and try again.',
  },
  newer: {
    cause: 'A newer version of the app stored this data.',
    advice: 'Update the app to open it. Nothing was changed.',
    action: 'Try again',
    setback: 'This version still cannot open it.',
  },
};

/** Why a collection is not loaded, and the way forward. Draws nothing for one that is. */
export function ReadFaultCallout({ name }: { name: CollectionName }) {
  const { status } = useAppSelector((state) => selectStanding(state, name));
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<{ from: ReadFault; ended: boolean } | null>(null);
  if (status === 'open' || status === 'reading') return null;

  const { label } = COLLECTIONS[name];
  const { cause, advice, action, setback } = WORDING[status];
  const act = async () => {
    setAttempt({ from: status, ended: false });
    await dispatch(status === 'damaged' ? recoverCollection(name) : loadCollection(name));
    setAttempt({ from: status, ended: true });
  };
  return (
    <Callout message={`Could not load your ${label}. ${cause}`}>
      <Words aria-live="polite">{attempt?.ended && attempt.from === status ? setback : advice}</Words>
      <ActionButton
        size="small"
        label={action}
        spokenLabel={`${action}: ${label}`}
        busy={attempt?.ended === false && status !== 'slow'}
        onPress={act}
      />
    </Callout>
  );
}
