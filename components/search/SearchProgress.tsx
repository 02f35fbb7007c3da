import { StyleSheet, View } from 'react-native';
import type { Working } from '@/features/search/slice';
import { useGoBack } from '@/hooks/useGoBack';
import { palette, radius } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { Panel } from '../common/Panel';
import { ScrollBody } from '../common/ScrollBody';
import { WaitingCards } from '../common/WaitingCards';
import { Words } from '../common/Words';

const STAGE_LABELS = {
  searching: 'Searching for sets',
  lookingUp: 'No set fits. Looking for a charm that would',
};

export function SearchProgress({ stage, progress }: Working) {
  const goBack = useGoBack();
  return (
    <ScrollBody>
      {progress !== null && (
        <Panel>
          <Words variant="strong">{STAGE_LABELS[stage]}…</Words>
          <View
            role="progressbar"
            aria-label="Progress"
            aria-valuenow={Math.round(progress * 100)}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${progress * 100}%` }]} />
          </View>
          <ActionButton look="tinted" label="Cancel" onPress={goBack} />
        </Panel>
      )}
      <WaitingCards label={STAGE_LABELS[stage]} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: palette.hairline },
  done: { flex: 1, backgroundColor: palette.accent },
});
