import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CodeInput } from '@/components/common/CodeInput';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/layout/FormScreen';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';

import { FormIntro } from './FormIntro';
import { useCodeVerification } from './useCodeVerification';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const { inputRef, code, changeCode, problem, verifyAction, resendAction, resendDelaySeconds } =
    useCodeVerification(email);
  useAndroidBackButton(onChangeEmail);

  return (
    <FormScreen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.signIn')}
          onPress={() => verifyAction.run(code)}
          isLoading={verifyAction.isRunning}
          className="flex-1"
        />
      }
    >
      <FormIntro
        icon="email-outline"
        title={t('account.code.title')}
        message={t('account.code.message', { email })}
      />
      <CodeInput
        ref={inputRef}
        label={t('account.code.label')}
        length={SIGN_IN_CODE_LENGTH}
        isInvalid={problem !== undefined}
        onChange={changeCode}
        onFilled={verifyAction.run}
      />
      <View className="items-center">
        <FieldError message={problem && t(`account.code.problems.${problem}`)} />
        {resendDelaySeconds > 0 ? (
          <View className="min-h-11 justify-center">
            <Text color="muted" className="text-center">
              {t('account.code.resendIn', { seconds: resendDelaySeconds })}
            </Text>
          </View>
        ) : (
          <Button
            variant="text"
            label={t('account.code.resend')}
            onPress={resendAction.run}
            isLoading={resendAction.isRunning}
          />
        )}
        <Button variant="text" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}
