import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeInputHandle } from '@/components/common/CodeInput';
import { RESEND_DELAY_SECONDS, SIGN_IN_CODE_LENGTH } from '@/domain/account';
import { useAction } from '@/hooks/useAction';
import { useCountdown } from '@/hooks/useCountdown';
import { useLanguage } from '@/hooks/useLanguage';
import { useSnackbar } from '@/hooks/useSnackbar';
import { goBack } from '@/navigation/goBack';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/api/accountApi';

/** A refused code is cleared; after a failed request it stays, so that it can be sent again. */
export function useCodeVerification(email: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { showSuccess } = useSnackbar();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const inputRef = useRef<CodeInputHandle>(null);
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<'incomplete' | 'wrongCode' | 'expiredCode'>();

  function changeCode(newCode: string) {
    setCode(newCode);
    setProblem(undefined);
  }

  const verifyAction = useAction(async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setProblem('incomplete');
    const status = await verifyCode({ email, code: enteredCode }).unwrap();
    if (status === 'verified') {
      showSuccess(t('account.signedIn'));
      // The owner may have closed the screen while the request was pending.
      if (navigation.isFocused()) goBack();
      return;
    }
    inputRef.current?.setValue('');
    setProblem(status);
  });

  const resendAction = useAction(async () => {
    await requestCode({ email, language }).unwrap();
    inputRef.current?.setValue('');
    restartCountdown();
    showSuccess(t('account.code.resent'));
  });

  // Waiting serves no purpose once the code can no longer be used.
  const resendDelaySeconds = problem === 'expiredCode' ? 0 : remainingSeconds;

  return { inputRef, code, changeCode, problem, verifyAction, resendAction, resendDelaySeconds };
}
