import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { grounds } from '@/theme/sharedStyles';
import { palette, radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

const LOOKS = {
  filled: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  plain: { ground: 'clear', ink: 'accent' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  offer: { ground: 'amber', ink: 'slateDeep' },
} as const;
const DISABLED_LOOK = { ground: 'hairline', ink: 'inkMuted' } as const;

const SIZES = StyleSheet.create({
  small: { minHeight: 36, paddingHorizontal: space.md },
  medium: { minHeight: 48, paddingHorizontal: space.md },
  large: { minHeight: 56, paddingHorizontal: space.lg },
});

type Props = {
  label: string;
  /** For screen readers, where the label alone does not say which item is meant. */
  spokenLabel?: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton(props: Props) {
  const {
    label,
    spokenLabel,
    onPress,
    look = 'filled',
    size = 'medium',
    icon,
    disabled,
    busy,
    style,
  } = props;
  const { ground, ink } = disabled ? DISABLED_LOOK : LOOKS[look];
  return (
    <Touchable aria-label={spokenLabel ?? label} disabled={disabled || busy} onPress={onPress} style={style}>
      <View style={[styles.face, SIZES[size], grounds[ground]]}>
        {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
        {icon && !busy && <Icon name={icon} size={size === 'small' ? 16 : 20} color={palette[ink]} />}
        <Words variant={size === 'small' ? 'strong' : 'subheading'} color={ink} style={styles.label}>
          {label}
        </Words>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
