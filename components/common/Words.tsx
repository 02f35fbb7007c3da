import { Text, type TextProps } from 'react-native';
import { inks, typeStyles } from '@/theme/sharedStyles';

type Props = TextProps & { variant?: keyof typeof typeStyles; color?: keyof typeof inks };

export function Words({ variant = 'body', color = 'ink', style, ...props }: Props) {
  return <Text {...props} style={[typeStyles[variant], inks[color], style]} />;
}
