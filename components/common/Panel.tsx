import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, shadow, space } from '@/theme/tokens';

/** The white card. */
export function Panel({ chosen, style, ...props }: ViewProps & { chosen?: boolean }) {
  return <View {...props} style={[styles.panel, chosen && styles.chosen, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
    boxShadow: shadow.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});
