import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

type Props = ViewProps & { wrap?: boolean; gap?: keyof typeof space };

export function Row({ wrap, gap = 'sm', style, ...props }: Props) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
