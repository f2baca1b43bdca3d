import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = 'accentText' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
