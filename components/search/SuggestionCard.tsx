import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Suggestion } from '@/core/solver/types';
import { selectIsHunted } from '@/features/wishlist/slice';
import { addToWishlist } from '@/features/wishlist/thunks';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';
import { CharmSummary } from '../gear/CharmSummary';
import { Disclosure } from './Disclosure';
import { SuggestionPreview } from './SuggestionPreview';

type Props = { rank: number; suggestion: Suggestion };

export const SuggestionCard = memo(function SuggestionCard({ rank, suggestion }: Props) {
  const dispatch = useAppDispatch();
  const hunted = useAppSelector((state) => selectIsHunted(state, suggestion));
  const [previewOpen, setPreviewOpen] = useState(false);
  const togglePreview = () => setPreviewOpen(!previewOpen);
  return (
    <Panel role="group" aria-label={`Charm ${rank}`} style={styles.card}>
      <Touchable aria-expanded={previewOpen} onPress={togglePreview}>
        <CharmSummary
          charm={suggestion}
          freePositions={suggestion.exampleSkills.length - suggestion.skills.length}
        />
      </Touchable>
      {suggestion.skills.length === 0 && (
        <Words variant="caption" color="inkMuted">
          Its slots alone are enough.
        </Words>
      )}
      <Row wrap style={styles.actions}>
        <Disclosure
          label="Best set"
          spokenLabel={`Best set with charm ${rank}`}
          open={previewOpen}
          onToggle={togglePreview}
        />
        <ActionButton
          look="tinted"
          size="small"
          icon={hunted ? 'checkmark' : 'star-outline'}
          label={hunted ? 'On Wishlist' : 'Add to Wishlist'}
          disabled={hunted}
          onPress={() => dispatch(addToWishlist(suggestion))}
        />
      </Row>
      {previewOpen && <SuggestionPreview suggestion={suggestion} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
  actions: { justifyContent: 'space-between' },
});
