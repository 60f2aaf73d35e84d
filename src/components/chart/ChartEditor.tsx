import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/layout/FormScreen';
import { PhotoGridField } from '@/components/photo/PhotoGridField';
import { MAX_CHART_PHOTO_COUNT } from '@/domain/chart';
import { toChartFormValues } from '@/domain/chartForm';
import type { LocalDate } from '@/domain/date';
import { useDeletion } from '@/hooks/useDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { useRecordId } from '@/hooks/useRecordId';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import type { ChartEditorData } from '@/services/charts';
import { useDeleteChartMutation, useSaveChartMutation } from '@/store/api/chartApi';

import { ChartFields } from './ChartFields';
import { ChartHeaderCard } from './ChartHeaderCard';
import { PreviousChartRow } from './PreviousChartRow';
import { useChartForm } from './useChartForm';

interface ChartEditorProps extends ChartEditorData {
  /** The initial date of a new chart. */
  date: LocalDate;
}

export function ChartEditor({ customer, chart, previousChart, date }: ChartEditorProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { chartTemplate } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [saveChart] = useSaveChartMutation();
  const [deleteChart] = useDeleteChartMutation();
  const id = useRecordId(chart?.id);
  const chartForm = useChartForm(toChartFormValues(chart ?? { date, template: chartTemplate }));
  const { form } = chartForm;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useSubmit(form, async (values) => {
    await saveChart({ id, customerId: customer.id, ...values }).unwrap();
    // Correcting an old chart says nothing about the template that the owner uses now.
    if (values.template !== chart?.template) updatePreferences({ chartTemplate: values.template });
    showSuccess(t('common.saved'));
    leaveScreen();
  });

  const deleteAction = useDeletion({
    getQuestion: () => ({
      title: t('chart.deleteDialog.title'),
      message: t('chart.deleteDialog.message'),
    }),
    deleteRecord: () => deleteChart(id).unwrap(),
    onDeleted: leaveScreen,
  });

  return (
    <FormScreen
      title={t(chart ? 'chart.editTitle' : 'chart.newTitle')}
      onDelete={chart ? deleteAction.run : undefined}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <ChartHeaderCard customer={customer} control={form.control} />
      {previousChart && (
        <PreviousChartRow chart={previousChart} onStart={chartForm.startFromChart} />
      )}
      <ChartFields key={chartForm.inputKey} chartForm={chartForm} />
      <Controller
        control={form.control}
        name="photoHashes"
        render={({ field: { value, onChange } }) => (
          <Section
            title={t('chart.photos', { photoCount: value.length, maxCount: MAX_CHART_PHOTO_COUNT })}
          >
            <Card>
              <PhotoGridField value={value} maxCount={MAX_CHART_PHOTO_COUNT} onChange={onChange} />
            </Card>
          </Section>
        )}
      />
    </FormScreen>
  );
}
