import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '@/theme/tokens';
import { ChoiceDialog } from './ChoiceDialog';
import { Icon } from './Icon';
import type { ChoiceProps } from './Segments';
import { Touchable } from './Touchable';
import { Words } from './Words';

/** A setting with its value, which opens the list of choices. */
export function ChoiceRow<Value>(props: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosenLabel = props.choices.find(({ value }) => value === props.value)?.label ?? 'Choose';
  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${chosenLabel}`}
        onPress={() => setOpen(true)}
        style={styles.row}
      >
        <Words variant="strong" style={styles.label}>
          {props.label}
        </Words>
        <Words variant="strong" color="accent" style={styles.value}>
          {chosenLabel}
        </Words>
        <Icon name="chevron-down" size={16} color={palette.accent} />
      </Touchable>
      {open && <ChoiceDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
