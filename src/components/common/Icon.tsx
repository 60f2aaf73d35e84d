import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Icons are decorative; the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
