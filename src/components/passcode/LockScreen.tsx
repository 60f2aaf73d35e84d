import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { resetAttempts } from '@/services/passcode';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPasscodeSettings, unlockApp } from '@/store/lockSlice';

import type { KeypadAction } from './Keypad';
import { PasscodeEntry } from './PasscodeEntry';
import { useBiometrics } from './useBiometrics';
import { usePasscodeVerification } from './usePasscodeVerification';

/** Prompts once by itself when `isReady`, and returns the key that prompts again. */
function useBiometricUnlock(isReady: boolean, onUnlock: () => void): KeypadAction | undefined {
  const adapters = useAdapters();
  const { isBiometricsEnabled } = useAppSelector(selectPasscodeSettings);
  const biometrics = useBiometrics();
  const hasPromptedRef = useRef(false);
  const isUsable = isBiometricsEnabled && biometrics !== undefined;

  async function unlockWithBiometrics() {
    if (!(await biometrics?.authenticate())) return;
    onUnlock();
    await resetAttempts(adapters);
  }

  // After a failure the keypad remains.
  const showPrompt = () =>
    void unlockWithBiometrics().catch((error) => console.error('Biometric unlock failed', error));
  const showFirstPrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    if (!isUsable || !isReady || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    showFirstPrompt();
  }, [isUsable, isReady]);

  if (!isUsable) return undefined;
  return { icon: biometrics.icon, label: biometrics.label, onPress: showPrompt };
}

export function LockScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const handleUnlock = () => dispatch(unlockApp());
  const verification = usePasscodeVerification(handleUnlock);
  const keypadAction = useBiometricUnlock(verification.isReady, handleUnlock);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  // The keyboard of a draft under the lock would cover the keypad.
  useEffect(() => Keyboard.dismiss(), []);

  // The button would otherwise navigate the screens under the lock.
  useAndroidBackButton(() => (isHelpVisible ? setIsHelpVisible(false) : BackHandler.exitApp()));

  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <ScreenScrollView>
        {isHelpVisible ? (
          <EmptyState
            icon="lock-question"
            title={t('passcode.forgot')}
            message={t('passcode.forgotHelp')}
          >
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => setIsHelpVisible(false)}
            />
          </EmptyState>
        ) : (
          <>
            <PasscodeEntry
              prompt={t('passcode.prompts.unlock')}
              errorText={verification.errorText}
              isDisabled={verification.isLockedOut}
              keypadAction={keypadAction}
              onSubmit={verification.submitPasscode}
            />
            <Button
              variant="text"
              label={t('passcode.forgot')}
              onPress={() => setIsHelpVisible(true)}
            />
          </>
        )}
      </ScreenScrollView>
    </View>
  );
}
