import { wilds } from '@/core/game/wilds';
import { lowestForgedRanks } from '@/core/sets/forgedRanks';
import { Panel } from '../common/Panel';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { SectionHeading } from '../common/SectionHeading';
import { Words } from '../common/Words';

export function ForgedCharms({ forgedIds }: { forgedIds: string[] }) {
  return (
    <Panel role="group" aria-label="Charms to craft">
      <SectionHeading title="Charms to craft" />
      <Words variant="caption" color="inkMuted">
        Any one of these will do. Forge it at the smithy, then add it on the Charms tab.
      </Words>
      <Row wrap gap="xs">
        {lowestForgedRanks(wilds, forgedIds).map(({ id, name }) => (
          <Pill key={id} tone="good" label={name} />
        ))}
      </Row>
    </Panel>
  );
}
