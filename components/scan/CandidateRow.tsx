import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { skillLabel } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { shownReading, textOf, type Candidate } from '@/core/scan/candidates/candidate';
import type { ReviewedRow } from '@/core/scan/candidates/review';
import { tickCandidate } from '@/features/scan/thunks';
import { useAppDispatch } from '@/hooks/useStore';
import { palette, space } from '@/theme/tokens';
import { spokenCharm } from '../charms/spokenCharm';
import { Icon } from '../common/Icon';
import { IconAction } from '../common/IconAction';
import { Panel } from '../common/Panel';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { CharmSummary } from '../gear/CharmSummary';
import { SkillLine } from '../gear/SkillLine';
import { SlotQuestion } from './SlotQuestion';

const TWIN_NOTE = 'Another row has these skills with other slots. Tick each one that you own.';

type Props = ReviewedRow & { onEdit: (candidate: Candidate) => void };

export const CandidateRow = memo(function CandidateRow({ candidate, ticked, hasTwin, owned, onEdit }: Props) {
  const dispatch = useAppDispatch();
  const reading = shownReading(candidate);
  const charm = reading.status === 'valid' && reading.charm;
  const { rarity, skills } = textOf(reading);
  const names = skills.map((skill) => skillLabel(wilds, skill));
  const rarityLabel = `Rarity ${rarity ?? 'unclear'}`;
  const spoken = charm ? spokenCharm(charm) : [...names, rarityLabel].join(', ');

  return (
    <Panel chosen={ticked} style={styles.card}>
      <Row gap="xs">
        <Touchable
          role="checkbox"
          aria-label={spoken}
          aria-checked={ticked}
          disabled={!charm}
          onPress={() => dispatch(tickCandidate(candidate.id, !ticked))}
          style={styles.choice}
        >
          {charm ? (
            <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} color={palette.accent} />
          ) : (
            <Icon name="alert-circle" size={26} color={palette.caution} />
          )}
          <View style={styles.text}>
            {charm ? <CharmSummary charm={charm} /> : <SkillLine variant="strong" labels={names} />}
            {!charm && <Pill tone="neutral" label={rarityLabel} />}
          </View>
        </Touchable>
        <IconAction
          icon="create-outline"
          color="accent"
          label={`Edit ${spoken}`}
          onPress={() => onEdit(candidate)}
        />
      </Row>
      {reading.status === 'flagged' && (
        <Pill tone="caution" label={`${reading.reason} Edit it, or scan it again.`} />
      )}
      <SlotQuestion candidate={candidate} />
      {hasTwin && <Pill tone="caution" label={TWIN_NOTE} />}
      {owned && <Pill tone="caution" label="Already registered" />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
