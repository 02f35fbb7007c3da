import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { selectPinnedRanks } from '@/features/search/selectors';
import { excludePiece } from '@/features/search/thunks';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { palette, radius, space } from '@/theme/tokens';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { SetDetails } from '../sets/SetDetails';
import { SetOverview } from '../sets/SetOverview';
import { Disclosure } from './Disclosure';
import { ExtraSkills } from './ExtraSkills';
import { PinButton } from './PinButton';
import { SaveSetButton } from './SaveSetButton';

type Props = { rank: number; set: ArmorSet; query: SearchQuery };

export const ResultCard = memo(function ResultCard({ rank, set, query }: Props) {
  const dispatch = useAppDispatch();
  const pinned = useAppSelector((state) => selectPinnedRanks(state).includes(rank));
  const [detailsOpen, setDetailsOpen] = useState(false);
  const [extrasOpen, setExtrasOpen] = useState(false);
  return (
    <Panel role="group" aria-label={`Set ${rank}`} style={[styles.card, pinned && styles.pinnedCard]}>
      <Row style={[styles.header, pinned && styles.pinnedHeader]}>
        <Words variant="subheading" style={styles.title}>
          Set {rank}
        </Words>
        <PinButton rank={rank} pinned={pinned} />
      </Row>
      <View style={styles.body}>
        {detailsOpen ? (
          <SetDetails set={set} query={query} onExclude={(pieceId) => dispatch(excludePiece(pieceId))} />
        ) : (
          <SetOverview set={set} query={query} />
        )}
        <Row wrap gap="md">
          <Disclosure
            label="Details"
            spokenLabel={`Details of set ${rank}`}
            open={detailsOpen}
            onToggle={() => setDetailsOpen(!detailsOpen)}
          />
          <Disclosure
            label="Extra skills"
            spokenLabel={`Extra skills of set ${rank}`}
            open={extrasOpen}
            onToggle={() => setExtrasOpen(!extrasOpen)}
          />
          <SaveSetButton rank={rank} set={set} query={query} style={styles.save} />
        </Row>
        {extrasOpen && <ExtraSkills set={set} query={query} />}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  pinnedCard: { borderColor: palette.accent },
  header: {
    paddingLeft: space.md,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  pinnedHeader: { backgroundColor: palette.accentTint },
  title: { flex: 1 },
  body: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  save: { flexGrow: 1 },
});
