import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Words } from './Words';

/** Children are an action at the heading's right. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row>
      <Words role="heading" variant="heading" style={styles.title}>
        {title}
      </Words>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
