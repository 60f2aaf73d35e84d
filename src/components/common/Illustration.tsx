import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

const VIEW_BOX_SIZE = 136;

/** Two stacked cards on a tinted disc; the front card shows `icon`. */
export function Illustration({ icon, size }: { icon: IconName; size: number }) {
  const { colors } = useTheme();
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={68} cy={68} r={68} fill={colors.accentTint} />
        <Rect
          x={24}
          y={29}
          width={102}
          height={62}
          rx={11}
          fill={colors.accent}
          transform="rotate(7 75 60)"
        />
        <Rect
          x={12}
          y={36}
          width={108}
          height={68}
          rx={11}
          fill={colors.card}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Circle cx={39} cy={63} r={16} fill={colors.accent} />
        <Rect x={62} y={53} width={46} height={6} rx={3} fill={colors.border} />
        <Rect x={62} y={66} width={30} height={6} rx={3} fill={colors.border} />
        <Rect x={23} y={87} width={85} height={6} rx={3} fill={colors.border} />
      </Svg>
      <View className="absolute" style={{ left: 29 * scale, top: 53 * scale }}>
        <Icon name={icon} size={20 * scale} color="onAccent" />
      </View>
    </View>
  );
}
