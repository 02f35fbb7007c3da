import { StyleSheet, View } from 'react-native';
import type { Sight } from '@/core/scan/candidates/list';
import { palette, radius, space } from '@/theme/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

/** The game's panel, from its title to a third skill. */
const PANEL_SHAPE = 0.8;

type Hint = { icon: IconName; text: string; color: 'onSlate' | 'amber' | 'goodTint' };

const HINTS: Record<Sight | 'off' | 'starting', Hint> = {
  off: { icon: 'videocam-off-outline', text: 'Camera off', color: 'onSlate' },
  starting: { icon: 'hourglass-outline', text: 'Getting ready…', color: 'onSlate' },
  nothing: { icon: 'scan-outline', text: 'Fit Equipment Info in the frame', color: 'onSlate' },
  tooFar: { icon: 'expand-outline', text: 'Move closer', color: 'amber' },
  unconfirmed: { icon: 'hand-left-outline', text: 'Hold still…', color: 'onSlate' },
  unclear: { icon: 'alert-circle-outline', text: 'Hard to read. Try another angle', color: 'amber' },
  needsSlots: { icon: 'help-circle-outline', text: 'Slots unclear. Pick them below', color: 'amber' },
  listed: { icon: 'checkmark-circle', text: 'Got it. Move to the next charm', color: 'goodTint' },
};

export function GuideFrame({ sight }: { sight: keyof typeof HINTS }) {
  const { icon, text, color } = HINTS[sight];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.stage}>
        <View style={[styles.guide, { borderColor: palette[color] }]} />
      </View>
      <Row style={styles.hint}>
        <Icon name={icon} size={18} color={palette[color]} />
        <Words role="status" aria-live="polite" variant="strong" color={color} style={styles.text}>
          {text}
        </Words>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', padding: space.sm },
  guide: {
    height: '100%',
    aspectRatio: PANEL_SHAPE,
    borderWidth: 3,
    borderRadius: radius.lg,
    boxShadow: `0 0 0 400px ${palette.scrim}`,
  },
  hint: { justifyContent: 'center', padding: space.sm, backgroundColor: palette.slateDeep },
  text: { flexShrink: 1 },
});
