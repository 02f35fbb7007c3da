import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { palette } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = palette.inkMuted }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
