import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { glyphShapes } from './SlotGlyphs';

/** For the eye only: each glyph already tells a screen reader its kind. */
export function SlotLegend() {
  return (
    <Row aria-hidden wrap gap="md">
      {(['weapon', 'armor'] as const).map((kind) => (
        <Row key={kind} gap="xs">
          <View style={[styles.swatch, glyphShapes[kind]]} />
          <Words variant="caption" color="inkMuted">
            {kind} slot
          </Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: space.md, height: space.md, borderWidth: 1.5 } });
