import { memo } from 'react';
import { skillLabel } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import type { SavedSet } from '@/core/sets/savedSet';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { dayLabel } from '../dayLabel';
import { CharmStandingPill } from './CharmStandingPill';

export const SavedSetRow = memo(function SavedSetRow({
  set,
  onOpen,
}: {
  set: SavedSet;
  onOpen: (id: string) => void;
}) {
  return (
    <Panel>
      <ListRow icon="shield-outline" title={set.name} onPress={() => onOpen(set.id)}>
        <Words color="inkMuted" numberOfLines={2}>
          {set.query.skills.map((skill) => skillLabel(wilds, skill)).join(' · ')}
        </Words>
        <Words variant="caption" color="inkMuted">
          Defense {set.defense} · {dayLabel(set.createdAt)}
        </Words>
        <CharmStandingPill charm={set.charm} />
      </ListRow>
    </Panel>
  );
});
