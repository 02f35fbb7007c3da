import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/theme/tokens';
import { Touchable } from './Touchable';
import { Words } from './Words';

type Props = { label: string; detail: string; on: boolean; onChange: (on: boolean) => void };

/** The whole row is the switch, because the platform's own is smaller than a thumb. */
export function SwitchRow({ label, detail, on, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Words variant="strong">{label}</Words>
        <Words variant="caption" color="inkMuted">
          {detail}
        </Words>
      </View>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.inkMuted,
    backgroundColor: palette.ground,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: palette.inkMuted },
  thumbOn: { backgroundColor: palette.onAccent },
});
