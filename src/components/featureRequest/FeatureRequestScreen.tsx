import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/account/FormIntro';
import { NoServerState } from '@/components/account/NoServerState';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { Text } from '@/components/common/Text';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { StackHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { featureRequestFormSchema, type FeatureRequestDraft } from '@/domain/featureRequest';
import { useAdapters } from '@/hooks/useAdapters';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import {
  useGetFeatureRequestDraftQuery,
  useSaveFeatureRequestDraftMutation,
  useSendFeatureRequestMutation,
} from '@/store/api/featureRequestApi';

function FeatureRequestForm({ draft }: { draft: FeatureRequestDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useSnackbar();
  const [saveDraft, draftSave] = useSaveFeatureRequestDraftMutation();
  const [sendFeatureRequest] = useSendFeatureRequestMutation();
  const form = useForm({ resolver: zodResolver(featureRequestFormSchema), defaultValues: draft });
  // Leaving loses nothing unless the draft could not be stored.
  const leaveScreen = useLeaveGuard(draftSave.isError);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void saveDraft(values),
      }),
    [form, saveDraft],
  );

  const sendAction = useSubmit(form, async (request) => {
    await sendFeatureRequest(request).unwrap();
    showSuccess(t('featureRequest.sent'));
    // The owner may have closed the screen while the request was pending.
    if (navigation.isFocused()) leaveScreen();
  });

  return (
    <FormScreen
      title={t('other.featureRequest')}
      footer={
        <Button
          label={t('featureRequest.send')}
          onPress={sendAction.run}
          isLoading={sendAction.isRunning}
          className="flex-1"
        />
      }
    >
      <FormIntro
        icon="lightbulb-on-outline"
        title={t('featureRequest.title')}
        message={t('featureRequest.message')}
      />
      <Card className="gap-3">
        <FormTextField
          control={form.control}
          name="message"
          label={t('featureRequest.fields.message')}
          placeholder={t('featureRequest.placeholder')}
          multiline
        />
        <FormTextField
          control={form.control}
          name="contact"
          label={t('featureRequest.fields.contact')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Text variant="secondary" color="muted" className="px-1">
        {t('featureRequest.hint')}
      </Text>
    </FormScreen>
  );
}

export function FeatureRequestScreen() {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  const draftQuery = useGetFeatureRequestDraftQuery();

  if (apiUrl === undefined) {
    return (
      <Screen>
        <StackHeader title={t('other.featureRequest')} />
        <NoServerState title={t('featureRequest.unavailable')} />
      </Screen>
    );
  }
  return (
    <FormLoader title={t('other.featureRequest')} query={draftQuery}>
      {(draft) => <FeatureRequestForm draft={draft} />}
    </FormLoader>
  );
}
