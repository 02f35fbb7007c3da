import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/theme/tokens';
import { Panel } from './Panel';

const LINE_WIDTHS = ['45%', '85%', '70%'] as const;

export function WaitingCards({ label }: { label: string }) {
  return (
    <View role="progressbar" aria-label={label} style={styles.list}>
      {[1, 2, 3].map((card) => (
        <Panel key={card} style={styles.list}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  line: { height: 16, borderRadius: radius.sm, backgroundColor: palette.hairline },
});
