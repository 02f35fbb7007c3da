import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../common/Words';

type Props = { labels: string[] } & Pick<ComponentProps<typeof Words>, 'variant' | 'color'>;

/** Wraps between skills, so that a level is never parted from its name. */
export function SkillLine({ labels, ...look }: Props) {
  return (
    <View style={styles.line}>
      {labels.map((label, at) => (
        <Words key={at} {...look}>
          {at < labels.length - 1 ? `${label} · ` : label}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap' } });
