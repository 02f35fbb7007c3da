import { Text, type TextProps } from 'react-native';
import { palette, textStyles } from '@/theme/tokens';

type Props = TextProps & { variant?: keyof typeof textStyles; color?: keyof typeof palette };

export function Words({ variant = 'body', color = 'ink', style, ...props }: Props) {
  return <Text {...props} style={[textStyles[variant], { color: palette[color] }, style]} />;
}
