import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CodeInput, type CodeInputHandle } from '@/components/common/CodeInput';
import { Text } from '@/components/common/Text';
import { PlusEmblem } from '@/components/plus/PlusEmblem';
import { PASSCODE_LENGTH } from '@/domain/passcode';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Keypad, type KeypadAction } from './Keypad';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;

interface PasscodeEntryProps {
  prompt: string;
  errorText?: string;
  isDisabled?: boolean;
  keypadAction?: KeypadAction;
  /** Resolves to false when the passcode is refused. It must not reject. */
  onSubmit: (passcode: string) => Promise<boolean>;
}

/** The dots and the keypad. It submits on the last digit, then clears itself. */
export function PasscodeEntry({
  prompt,
  errorText,
  isDisabled = false,
  keypadAction,
  onSubmit,
}: PasscodeEntryProps) {
  const hasEmblem = !useIsShortWindow();
  const inputRef = useRef<CodeInputHandle>(null);
  // Two keys can be pressed within one render.
  const digitsRef = useRef('');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  // The countdown changes every second, which a screen reader must not repeat.
  const announcement = isDisabled ? undefined : (errorText ?? prompt);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function setDigits(digits: string) {
    // A complete passcode is being checked.
    if (digitsRef.current.length < PASSCODE_LENGTH) inputRef.current?.setValue(digits);
  }

  async function submitPasscode(passcode: string) {
    const isAccepted = await onSubmit(passcode);
    digitsRef.current = '';
    inputRef.current?.clear();
    if (isAccepted) return;
    void notificationAsync(NotificationFeedbackType.Error);
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
    shakeOffset.set(withSequence(...steps));
  }

  return (
    <View className="grow">
      <View className="grow items-center justify-center gap-3">
        {hasEmblem && <PlusEmblem icon={isDisabled ? 'timer-sand' : 'lock-outline'} size={88} />}
        <Text role="heading" variant="heading" className="pb-1 text-center">
          {prompt}
        </Text>
        <Animated.View style={shakeStyle}>
          <CodeInput
            ref={inputRef}
            label={prompt}
            length={PASSCODE_LENGTH}
            isSecret
            isDisabled={isDisabled}
            onChange={(digits) => (digitsRef.current = digits)}
            onFilled={(passcode) => void submitPasscode(passcode)}
          />
        </Animated.View>
        <Text variant="secondary" color="danger" className="min-h-8 text-center">
          {errorText}
        </Text>
      </View>
      <Keypad
        isDisabled={isDisabled}
        action={keypadAction}
        onDigit={(digit) => setDigits(digitsRef.current + digit)}
        onDelete={() => setDigits(digitsRef.current.slice(0, -1))}
      />
    </View>
  );
}
