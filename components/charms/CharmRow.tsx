import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnedCharm } from '@/core/sets/armorSet';
import { deleteCharm } from '@/features/charms/thunks';
import { useAppDispatch } from '@/hooks/useStore';
import { IconAction } from '../common/IconAction';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';
import { CharmSummary } from '../gear/CharmSummary';
import { spokenCharm } from './spokenCharm';
import { SwipeToDelete } from './SwipeToDelete';

type Props = { charm: OwnedCharm; onEdit: (id: string) => void; onDeleteTap: (id: string) => void };

export const CharmRow = memo(function CharmRow({ charm, onEdit, onDeleteTap }: Props) {
  const dispatch = useAppDispatch();
  const spoken = spokenCharm(charm);
  return (
    <SwipeToDelete onDelete={() => dispatch(deleteCharm(charm.id))}>
      {(isMoving) => (
        <Panel style={styles.row}>
          <Touchable
            disabled={isMoving}
            aria-label={`Edit ${spoken}`}
            onPress={() => onEdit(charm.id)}
            style={styles.summary}
          >
            <CharmSummary charm={charm} />
          </Touchable>
          <IconAction
            disabled={isMoving}
            icon="trash-outline"
            label={`Delete ${spoken}`}
            onPress={() => onDeleteTap(charm.id)}
          />
        </Panel>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: 0 },
  summary: { flex: 1 },
});
