import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

type Props = { label: string; role?: 'radiogroup' | 'group'; children: ReactNode };

/** A titled row of chips. */
export function ChipGroup({ label, role = 'radiogroup', children }: Props) {
  return (
    <View style={styles.group}>
      <Words variant="label" color="inkMuted">
        {label}
      </Words>
      <Row wrap role={role} aria-label={label}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
