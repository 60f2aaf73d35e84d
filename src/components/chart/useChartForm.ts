import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { listChartFieldKeys, type Chart, type ChartTemplate } from '@/domain/chart';
import { chartFormSchema, fillFromPreviousChart, type ChartFormValues } from '@/domain/chartForm';

export function useChartForm(defaultValues: ChartFormValues) {
  const form = useForm({ resolver: zodResolver(chartFormSchema), defaultValues });
  // Not derived from the text on each render: a field would disappear when its text is cleared.
  const [fieldKeys, setFieldKeys] = useState(() =>
    listChartFieldKeys(defaultValues.template, defaultValues.fields),
  );
  // Remounts the uncontrolled inputs when their text is replaced.
  const [inputKey, setInputKey] = useState(0);

  // The notes field shows the empty-chart error, which text in any field or a photo resolves.
  useEffect(
    () =>
      form.subscribe({
        name: ['fields', 'photoHashes'],
        formState: { values: true },
        callback: () => {
          if (form.getFieldState('body').invalid) void form.trigger('body');
        },
      }),
    [form],
  );

  function selectTemplate(template: ChartTemplate) {
    form.setValue('template', template, { shouldDirty: true });
    setFieldKeys(listChartFieldKeys(template, form.getValues('fields')));
  }

  function startFromChart(previousChart: Chart) {
    const values = fillFromPreviousChart(form.getValues(), previousChart);
    form.reset(values, { keepDefaultValues: true });
    selectTemplate(values.template);
    setInputKey(inputKey + 1);
  }

  return { form, fieldKeys, inputKey, selectTemplate, startFromChart };
}

export type ChartForm = ReturnType<typeof useChartForm>;
