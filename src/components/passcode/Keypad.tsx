import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeyProps {
  label: string;
  /** Shown in place of the label, without a background. */
  icon?: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function Key({ label, icon, isDisabled, onPress }: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className={`flex-1 items-center justify-center rounded-card active:bg-accentTint ${icon ? 'bg-transparent' : 'bg-card'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon ? (
        <Icon name={icon} size={26} />
      ) : (
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

function KeyRow({ children }: { children: ReactNode }) {
  const height = useIsShortWindow() ? 50 : 64;
  return (
    <View className="flex-row gap-2.5" style={{ height }}>
      {children}
    </View>
  );
}

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  action?: KeypadAction;
}

export function Keypad({ isDisabled, onDigit, onDelete, action }: KeypadProps) {
  const { t } = useTranslation();
  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );

  return (
    <View className="w-full max-w-[320px] gap-2.5 self-center">
      {DIGIT_ROWS.map((digits) => (
        <KeyRow key={digits[0]}>{digits.map(renderDigit)}</KeyRow>
      ))}
      <KeyRow>
        {action ? <Key {...action} isDisabled={isDisabled} /> : <View className="flex-1" />}
        {renderDigit('0')}
        <Key
          icon="backspace-outline"
          label={t('passcode.deleteDigit')}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </KeyRow>
    </View>
  );
}
