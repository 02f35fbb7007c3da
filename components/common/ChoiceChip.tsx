import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, space } from '@/theme/tokens';
import { Touchable } from './Touchable';
import { Words } from './Words';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Drawn in place of the label, which screen readers still get. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Paper's chip is 32 pt high, which is too small for a thumb. */
export function ChoiceChip({ label, chosen, onPress, role = 'radio', children, style }: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      {children ?? (
        <Words variant="strong" color={chosen ? 'accent' : 'ink'}>
          {label}
        </Words>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.paper,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});
