import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

type Props = { label: string; /** Says what a tap does. */ spokenLabel: string; onRemove: () => void };

export function RemovableChip({ label, spokenLabel, onRemove }: Props) {
  return (
    <Touchable aria-label={spokenLabel} onPress={onRemove} style={styles.target}>
      <View style={styles.chip}>
        <Words variant="label" style={styles.label}>
          {label}
        </Words>
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.ground,
  },
  label: { flexShrink: 1 },
});
