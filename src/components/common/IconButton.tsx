import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Icon, type IconName } from './Icon';

const VARIANT_CLASS_NAMES = { plain: '', accent: 'bg-accent', inset: 'bg-inset' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-field active:opacity-60 ${VARIANT_CLASS_NAMES[variant]} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
