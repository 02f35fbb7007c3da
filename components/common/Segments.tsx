import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { ChoiceChip } from './ChoiceChip';
import { Row } from './Row';

export type Choice<Value> = { value: Value; label: string; detail?: string };

export type ChoiceProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A few short choices that share one line. */
export function Segments<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="xs" style={styles.row}>
      {choices.map((choice) => (
        <ChoiceChip
          key={choice.label}
          label={choice.label}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, paddingHorizontal: space.xs },
});
