import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/layout/FormScreen';
import { CHART_TEMPLATES } from '@/domain/chart';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { goBack } from '@/navigation/goBack';
import { useUpdatePreferencesMutation } from '@/store/api/preferencesApi';
import { useCompleteSetupMutation, useDismissSetupMutation } from '@/store/api/setupApi';

import { BusinessTypePicker } from './BusinessTypePicker';
import { StarterCustomItems, StarterServices } from './StarterSections';
import { useSetupForm } from './useSetupForm';

export function SetupScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { form, isDirty, businessType, selectBusinessType } = useSetupForm();
  const leaveScreen = useLeaveGuard(isDirty);
  const [completeSetup] = useCompleteSetupMutation();
  const [dismissSetup] = useDismissSetupMutation();
  const [updatePreferences] = useUpdatePreferencesMutation();

  const finishAction = useSubmit(form, async (values) => {
    await completeSetup(values).unwrap();
    await updatePreferences({ chartTemplate: values.chartTemplate }).unwrap();
    showSuccess(t('setup.finished'));
    leaveScreen();
  });

  const skipAction = useAction(async () => {
    await dismissSetup().unwrap();
    goBack();
  });

  return (
    <FormScreen
      title={t('setup.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('setup.skip')}
            onPress={skipAction.run}
            className="flex-1"
          />
          <Button
            label={t('setup.finish')}
            onPress={finishAction.run}
            isLoading={finishAction.isRunning}
            className="flex-[2]"
          />
        </>
      }
    >
      <BusinessTypePicker
        value={businessType}
        onChange={(newType) => void selectBusinessType(newType)}
      />
      <StarterServices control={form.control} />
      <StarterCustomItems control={form.control} />
      <Section title={t('setup.chartTemplate')}>
        <View className="rounded-card bg-card p-2">
          <Controller
            control={form.control}
            name="chartTemplate"
            render={({ field }) => (
              <SegmentedControl
                label={t('setup.chartTemplate')}
                options={CHART_TEMPLATES.map((template) => ({
                  value: template,
                  label: t(`chart.templates.${template}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </Section>
      <Text variant="secondary" color="muted" className="px-1">
        {t('setup.hint')}
      </Text>
    </FormScreen>
  );
}
