import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, PHONE_WIDTH, space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { ProCard } from './ProCard';

type Props = { onClose: () => void; onOpenOffer: () => void };

/** Android's back, and Escape in a browser, close it too. */
export function HouseInterstitial({ onClose, onOpenOffer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal aria-label="Advertisement" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.ground, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={[styles.column, styles.bar]}>
          <Pill label="Ad" tone="caution" />
          <ActionButton size="small" icon="close" label="Close" spokenLabel="Close ad" onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={[styles.column, styles.body]}>
          <Words role="heading" variant="title">
            A build for every hunt
          </Words>
          <Words color="inkMuted">
            Keep a set for each weapon and each monster, with nothing in the way.
          </Words>
          <ProCard>
            <ActionButton look="offer" label="See Pro" onPress={onOpenOffer} style={styles.action} />
          </ProCard>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.accentTint },
  column: { width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  bar: { justifyContent: 'space-between', paddingHorizontal: space.lg, paddingVertical: space.sm },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  action: { marginTop: space.xs },
});
