import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: colors[tint] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" isBold color={foreground} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
