import { space } from '@/theme/tokens';
import { Row } from '../common/Row';
import { Words } from '../common/Words';
import { SlotGlyph } from './SlotGlyph';

/** For the eye only: each glyph already tells a screen reader its kind. */
export function SlotLegend() {
  return (
    <Row aria-hidden wrap gap="md">
      {(['weapon', 'armor'] as const).map((kind) => (
        <Row key={kind} gap="xs">
          <SlotGlyph kind={kind} size={space.md} />
          <Words variant="caption" color="inkMuted">
            {kind} slot
          </Words>
        </Row>
      ))}
    </Row>
  );
}
