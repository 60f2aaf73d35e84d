import { Pressable, View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline banner for a warning, a hint or an alert note. */
export function Notice({ message, tone, icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-2 rounded-field px-3"
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text aria-live="polite" variant="secondary" color={foreground} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-end justify-center active:opacity-60"
        >
          <Text variant="secondary" isBold color={foreground} className="text-right underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
