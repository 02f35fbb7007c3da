import { StyleSheet } from 'react-native';
import type { CharmDraftControls } from '@/hooks/useCharmDraft';
import { space } from '@/theme/tokens';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { ScrollBody } from '../common/ScrollBody';
import { Segments } from '../common/Segments';
import { CharmSummary } from '../gear/CharmSummary';
import { ChipGroup } from './ChipGroup';
import { RandomCharmFields } from './RandomCharmFields';
import { SelectField } from './SelectField';

const KINDS = [
  { value: false, label: 'Random' },
  { value: true, label: 'Forged' },
];

type Props = { controls: CharmDraftControls; onOpenSkill: (at: number) => void; onOpenForged: () => void };

export function CharmFields({ controls, onOpenSkill, onOpenForged }: Props) {
  const { isForged, setIsForged, forged, charm, initialProblem } = controls;
  return (
    <ScrollBody>
      {initialProblem && <Callout message={initialProblem} />}
      <Panel style={styles.fields}>
        <Segments label="Kind of charm" choices={KINDS} value={isForged} onChange={setIsForged} />
        {isForged ? (
          <ChipGroup label="Name" role="group">
            <SelectField
              label="Forged charm"
              value={forged?.name}
              placeholder="Pick by name"
              onPress={onOpenForged}
            />
          </ChipGroup>
        ) : (
          <RandomCharmFields controls={controls} onOpenSkill={onOpenSkill} />
        )}
      </Panel>
      {charm && (
        <Panel chosen>
          <CharmSummary charm={charm} />
        </Panel>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
