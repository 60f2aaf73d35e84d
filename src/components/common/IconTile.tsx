import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 34 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={foreground} />
    </View>
  );
}
