import { StyleSheet } from 'react-native';
import { palette, radius, space } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

type Props = { label: string; value?: string; placeholder: string; disabled?: boolean; onPress: () => void };

/** Shows a choice, and opens the list that it is made from. */
export function SelectField({ label, value, placeholder, disabled, onPress }: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.field, disabled && styles.disabled]}
    >
      <Words variant={value ? 'strong' : 'body'} color={value ? 'ink' : 'inkMuted'} style={styles.text}>
        {value ?? placeholder}
      </Words>
      {!disabled && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  disabled: { borderColor: palette.hairline, backgroundColor: palette.ground },
  text: { flex: 1 },
});
