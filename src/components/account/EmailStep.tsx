import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/layout/FormScreen';
import { signInFormSchema } from '@/domain/account';
import { useLanguage } from '@/hooks/useLanguage';
import { useSubmit } from '@/hooks/useSubmit';
import { useRequestCodeMutation } from '@/store/api/accountApi';

import { FormIntro } from './FormIntro';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: initialEmail },
  });

  const sendAction = useSubmit(form, async ({ email }) => {
    await requestCode({ email, language }).unwrap();
    onCodeSent(email);
  });

  return (
    <FormScreen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.email.send')}
          onPress={sendAction.run}
          isLoading={sendAction.isRunning}
          className="flex-1"
        />
      }
    >
      <FormIntro
        icon="cloud-upload-outline"
        title={t('account.email.title')}
        message={t('account.email.message')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.email.label')}
        placeholder="hana@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => sendAction.run()}
      />
      <Text variant="secondary" color="muted" className="px-1">
        {t('account.email.hint')}
      </Text>
    </FormScreen>
  );
}
