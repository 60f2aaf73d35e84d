import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox; without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: ColorToken;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  dotColor,
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-accent bg-accent' : 'border-border bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        {dotColor && !isSelected && (
          <View className="size-2 rounded-full" style={{ backgroundColor: colors[dotColor] }} />
        )}
        <Text
          variant="secondary"
          color={color}
          isBold={isSelected}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
