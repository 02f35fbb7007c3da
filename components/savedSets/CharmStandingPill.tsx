import { useMemo } from 'react';
import type { OwnedCharm } from '@/core/sets/armorSet';
import { charmStanding } from '@/core/sets/savedSet';
import { selectCharms } from '@/features/charms/slice';
import { selectIsOpen } from '@/features/storage/slice';
import { useAppSelector } from '@/hooks/useStore';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

const LABELS = { deleted: 'charm no longer registered', edited: 'charm edited since saving' };

/** Marks a set whose charm the player no longer has. Draws nothing while that cannot be known. */
export function CharmStandingPill({ charm }: { charm: OwnedCharm | null }) {
  const charms = useAppSelector((state) => (selectIsOpen(state, 'charms') ? selectCharms(state) : null));
  const standing = useMemo(() => charm && charms && charmStanding(charm, charms), [charm, charms]);
  if (!standing || standing === 'registered') return null;
  return (
    <Row wrap>
      <Pill tone="caution" label={LABELS[standing]} />
    </Row>
  );
}
