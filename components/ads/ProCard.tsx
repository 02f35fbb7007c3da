import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_SET_LIMIT } from '@/core/entitlement/rules';
import { palette, radius, space } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

const BENEFITS = [
  'No ads, for good',
  `No ${FREE_SET_LIMIT}-set limit in My Sets`,
  'Pay once, no subscription',
];

/** The paid offer. Children are its action. */
export function ProCard({ children }: { children: ReactNode }) {
  return (
    <LinearGradient
      colors={[palette.slate, palette.slateDeep]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Row>
        <Words variant="heading" color="onSlate" style={styles.grow}>
          Game Gear Search
        </Words>
        <Row gap="xs" style={styles.badge}>
          <Icon name="ribbon" size={14} color={palette.slateDeep} />
          <Words variant="label" color="slateDeep">
            PRO
          </Words>
        </Row>
      </Row>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" size={18} color={palette.amber} />
          <Words color="onSlate" style={styles.grow}>
            {benefit}
          </Words>
        </Row>
      ))}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.lg },
  grow: { flex: 1 },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.amber,
  },
});
