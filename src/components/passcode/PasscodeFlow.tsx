import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { getErrorCode } from '@/domain/errors';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useRemovePasscodeMutation, useSavePasscodeMutation } from '@/store/api/passcodeApi';

import { PasscodeEntry } from './PasscodeEntry';
import { usePasscodeVerification } from './usePasscodeVerification';

export type PasscodeAction = 'set' | 'change' | 'remove';

function CurrentPasscodeStep({ onVerified }: { onVerified: () => unknown }) {
  const { t } = useTranslation();
  const { submitPasscode, errorText, isLockedOut } = usePasscodeVerification(onVerified);
  return (
    <PasscodeEntry
      prompt={t('passcode.prompts.current')}
      errorText={errorText}
      isDisabled={isLockedOut}
      onSubmit={submitPasscode}
    />
  );
}

function NewPasscodeStep({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const [savePasscode] = useSavePasscodeMutation();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [errorText, setErrorText] = useState<string>();

  async function acceptFirstEntry(passcode: string): Promise<boolean> {
    setErrorText(undefined);
    setFirstEntry(passcode);
    return true;
  }

  async function confirmEntry(passcode: string): Promise<boolean> {
    if (passcode !== firstEntry) {
      setFirstEntry(undefined);
      setErrorText(t('passcode.mismatch'));
      return false;
    }
    const { error } = await savePasscode(passcode);
    if (error) setErrorText(t(`errors.${getErrorCode(error)}`));
    else onSaved();
    return !error;
  }

  const isConfirming = firstEntry !== undefined;
  return (
    <PasscodeEntry
      prompt={t(isConfirming ? 'passcode.prompts.confirm' : 'passcode.prompts.new')}
      errorText={errorText}
      onSubmit={isConfirming ? confirmEntry : acceptFirstEntry}
    />
  );
}

export function PasscodeFlow({ action, onClose }: { action: PasscodeAction; onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [removePasscode] = useRemovePasscodeMutation();
  const [isVerified, setIsVerified] = useState(action === 'set');
  useAndroidBackButton(onClose);

  function finishFlow() {
    showSuccess(t(`passcode.results.${action}`));
    onClose();
  }

  async function handleVerified() {
    if (action !== 'remove') return setIsVerified(true);
    await removePasscode().unwrap();
    finishFlow();
  }

  return (
    <Screen>
      <StackHeader
        title={t(`passcode.actions.${action}`)}
        leadingAction="close"
        onLeadingPress={onClose}
      />
      <ScreenScrollView>
        {isVerified ? (
          <NewPasscodeStep onSaved={finishFlow} />
        ) : (
          <CurrentPasscodeStep onVerified={handleVerified} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
