import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CHART_TEMPLATES, type ChartFieldKey } from '@/domain/chart';

import { PainScale } from './PainScale';
import type { ChartForm } from './useChartForm';

interface TemplateFieldProps {
  control: ChartForm['form']['control'];
  fieldKey: ChartFieldKey;
}

function TemplateField({ control, fieldKey }: TemplateFieldProps) {
  const { t } = useTranslation();
  if (fieldKey === 'pain') {
    return (
      <Controller
        control={control}
        name="fields.pain"
        render={({ field }) => <PainScale value={field.value} onChange={field.onChange} />}
      />
    );
  }
  return (
    <FormTextField
      control={control}
      name={`fields.${fieldKey}`}
      label={t(`chart.fields.${fieldKey}`)}
      placeholder={t(`chart.placeholders.${fieldKey}`)}
      multiline
      isCompact
    />
  );
}

/** The template control, its fields, the notes, and what was typed under other templates. */
export function ChartFields({ chartForm }: { chartForm: ChartForm }) {
  const { t } = useTranslation();
  const { form, fieldKeys, selectTemplate } = chartForm;
  const { control } = form;
  const renderField = (key: ChartFieldKey) => (
    <TemplateField key={key} control={control} fieldKey={key} />
  );

  return (
    <>
      <View className="rounded-card bg-card p-1.5">
        <Controller
          control={control}
          name="template"
          render={({ field }) => (
            <SegmentedControl
              label={t('chart.template')}
              options={CHART_TEMPLATES.map((template) => ({
                value: template,
                label: t(`chart.templates.${template}`),
              }))}
              value={field.value}
              onChange={selectTemplate}
            />
          )}
        />
      </View>
      <Card className="gap-3">
        {fieldKeys.templateKeys.map(renderField)}
        <FormTextField
          control={control}
          name="body"
          label={t('chart.body')}
          placeholder={t('chart.bodyPlaceholder')}
          multiline
        />
      </Card>
      {fieldKeys.otherKeys.length > 0 && (
        <Section title={t('chart.otherFields')}>
          <Card className="gap-3">{fieldKeys.otherKeys.map(renderField)}</Card>
        </Section>
      )}
    </>
  );
}
