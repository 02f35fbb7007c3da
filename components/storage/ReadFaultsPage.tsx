import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLLECTION_NAMES } from '@/features/storage/slice';
import { palette, space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { ScrollBody } from '../common/ScrollBody';
import { Words } from '../common/Words';
import { ReadFaultCallout } from './ReadFaultCallout';

export function ReadFaultsPage({ onContinue }: { onContinue: () => void }) {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody>
        <Words role="heading" variant="title">
          Some data did not load
        </Words>
        <Words color="inkMuted">
          You can go on without it. It stays on this device untouched, and nothing is saved in its place.
        </Words>
        {COLLECTION_NAMES.map((name) => (
          <ReadFaultCallout key={name} name={name} />
        ))}
      </ScrollBody>
      <ActionButton
        look="tinted"
        size="large"
        label="Continue without it"
        onPress={onContinue}
        style={styles.action}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.paper },
  action: { marginHorizontal: space.lg, marginVertical: space.sm },
});
