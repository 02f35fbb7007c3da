import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wish } from '@/core/charms/wishes';
import { space } from '@/theme/tokens';
import { spokenCharm } from '../charms/spokenCharm';
import { IconAction } from '../common/IconAction';
import { Panel } from '../common/Panel';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { CharmSummary } from '../gear/CharmSummary';
import { dayLabel } from '../dayLabel';

export const WishCard = memo(function WishCard({
  wish,
  onDelete,
}: {
  wish: Wish;
  onDelete: (id: string) => void;
}) {
  const { id, obtainedAt, freePositions, fromSetName } = wish;
  return (
    <Panel style={styles.card}>
      <View style={styles.text}>
        <Row wrap>
          {obtainedAt === null ? (
            <Pill tone="caution" label="Hunting" />
          ) : (
            <Pill tone="good" label="Obtained" />
          )}
          {obtainedAt !== null && <Words color="inkMuted">{dayLabel(obtainedAt)}</Words>}
        </Row>
        <CharmSummary charm={wish} freePositions={freePositions} />
        {fromSetName && (
          <Words variant="caption" color="inkMuted">
            For {fromSetName}
          </Words>
        )}
      </View>
      <IconAction icon="trash-outline" label={`Delete ${spokenCharm(wish)}`} onPress={() => onDelete(id)} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: 0 },
  text: { flex: 1, gap: space.sm },
});
