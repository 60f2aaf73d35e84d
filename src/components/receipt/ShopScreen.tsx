import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/layout/FormScreen';
import { shopFormSchema } from '@/domain/receipt';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePreferences } from '@/hooks/usePreferences';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { useUpdatePreferencesMutation } from '@/store/api/preferencesApi';

export function ShopScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const form = useForm({
    resolver: zodResolver(shopFormSchema),
    defaultValues: usePreferences().shop,
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useSubmit(form, async (shop) => {
    await updatePreferences({ shop }).unwrap();
    showSuccess(t('common.saved'));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('receipt.shop.title')}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <Card className="gap-3">
        <FormTextField control={form.control} name="name" label={t('receipt.shop.name')} />
        <FormTextField
          control={form.control}
          name="address"
          label={t('receipt.shop.address')}
          autoComplete="street-address"
          multiline
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('receipt.shop.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Text variant="secondary" color="muted" className="px-1">
        {t('receipt.shop.hint')}
      </Text>
    </FormScreen>
  );
}
