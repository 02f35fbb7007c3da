import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, textStyles } from '@/theme/tokens';
import { Words } from '../common/Words';

const LABEL_WIDTH = 52;

/** A grey label in a column of its own, so that the values of stacked lines start at one edge. */
export function LabelledLine({ label, children }: { label: string; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <Words variant="caption" color="inkMuted" style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}>
        {label}
      </Words>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  label: { lineHeight: textStyles.body.lineHeight },
  value: { flex: 1, gap: 2 },
});
