import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Working } from '@/features/search/slice';
import { useGoBack } from '@/hooks/useGoBack';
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
          <View style={styles.track}>
            <ProgressBar aria-label="Progress" progress={progress} />
          </View>
          <ActionButton look="tinted" label="Cancel" onPress={goBack} />
        </Panel>
      )}
      <WaitingCards label={STAGE_LABELS[stage]} />
    </ScrollBody>
  );
}

// In a browser, Paper's bar fills the height of its parent.
const styles = StyleSheet.create({ track: { height: 4 } });
