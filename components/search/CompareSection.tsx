import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { cellsDiffer, type ComparedSection } from '@/core/sets/compareSets';
import { palette, space, TRANSITION_MS } from '@/theme/tokens';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { CompareCell } from './CompareCell';

const SECTION_RISE = FadeInDown.duration(TRANSITION_MS);

export function CompareSection({
  title,
  rows,
  headline,
  shared = [],
  ranks,
}: ComparedSection & { ranks: number[] }) {
  return (
    <Animated.View entering={SECTION_RISE}>
      <Panel role="group" aria-label={title} style={styles.panel}>
        <Words role="heading" variant="strong" style={styles.title}>
          {title}
        </Words>
        {rows.map((cells, row) => (
          <View key={row} style={styles.row}>
            {cells.map((cell, column) => (
              <CompareCell
                key={column}
                rank={ranks[column]}
                differs={cellsDiffer(cells)}
                large={headline}
                {...cell}
              />
            ))}
          </View>
        ))}
        {shared.length > 0 && (
          <Words variant="caption" color="inkMuted" style={[styles.row, styles.shared]}>
            Same in all: {shared.join(' · ')}
          </Words>
        )}
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: space.xs },
  shared: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  title: { padding: space.xs },
  row: { flexDirection: 'row', gap: 2, paddingVertical: 2, borderTopWidth: 1, borderColor: palette.hairline },
});
