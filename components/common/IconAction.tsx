import { StyleSheet } from 'react-native';
import { palette } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof typeof palette;
  disabled?: boolean;
};

export function IconAction({ icon, label, onPress, color = 'inkMuted', disabled }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.centred}>
      <Icon name={icon} color={palette[disabled ? 'outline' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
