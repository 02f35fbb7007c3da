import { StyleSheet } from 'react-native';
import { palette } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

type Props = { label: string; spokenLabel: string; open: boolean; onToggle: () => void };

/** A text button that opens and closes part of a card. */
export function Disclosure({ label, spokenLabel, open, onToggle }: Props) {
  return (
    <Touchable aria-label={spokenLabel} aria-expanded={open} onPress={onToggle} style={styles.button}>
      <Words variant="strong" color="accent">
        {label}
      </Words>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color={palette.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
