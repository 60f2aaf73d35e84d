import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-[50px] bg-accent', color: 'onAccent' },
  secondary: { className: 'min-h-[50px] border border-border bg-card', color: 'text' },
  danger: { className: 'min-h-[50px] bg-danger', color: 'onDanger' },
  text: { className: 'min-h-11', color: 'accentText' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-field px-3 py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text isBold color={color} className="shrink text-center" style={{ fontSize: 16 }}>
        {label}
      </Text>
    </Pressable>
  );
}
