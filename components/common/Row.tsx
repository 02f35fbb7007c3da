import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from '@/theme/sharedStyles';

type Props = ViewProps & { wrap?: boolean; gap?: keyof typeof gaps };

export function Row({ wrap, gap = 'sm', style, ...props }: Props) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, gaps[gap], style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
