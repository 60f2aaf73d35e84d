import { z } from 'zod';

import {
  CHART_FIELD_KEYS,
  CHART_TEMPLATES,
  MAX_CHART_PHOTO_COUNT,
  type Chart,
  type ChartFieldKey,
  type ChartFields,
} from './chart';
import { createTextSchema, encodeValidationMessage, localDateSchema } from './validation';

const MAX_FIELD_LENGTH = 2000;
const MAX_BODY_LENGTH = 10_000;

/** Keeps the filled fields of every template, so that switching templates loses nothing. */
export const chartFormSchema = z
  .object({
    date: localDateSchema,
    template: z.enum(CHART_TEMPLATES),
    fields: z.record(z.enum(CHART_FIELD_KEYS), createTextSchema(MAX_FIELD_LENGTH)),
    body: createTextSchema(MAX_BODY_LENGTH),
    photoHashes: z.array(z.string()).max(MAX_CHART_PHOTO_COUNT),
  })
  .refine(
    ({ fields, body, photoHashes }) =>
      body !== '' || photoHashes.length > 0 || Object.values(fields).some((text) => text !== ''),
    { path: ['body'], error: encodeValidationMessage('chart.emptyError') },
  )
  .transform((values) => {
    const filledEntries = Object.entries(values.fields).filter(([, text]) => text !== '');
    const fields: ChartFields = Object.fromEntries(filledEntries);
    return { ...values, fields };
  });

export type ChartFormValues = z.input<typeof chartFormSchema>;

function buildFieldTexts(getText: (key: ChartFieldKey) => string | undefined) {
  const entries = CHART_FIELD_KEYS.map((key) => [key, getText(key) ?? '']);
  return Object.fromEntries(entries) as ChartFormValues['fields'];
}

export function toChartFormValues(
  chart: Pick<Chart, 'date' | 'template'> & Partial<Chart>,
): ChartFormValues {
  return {
    date: chart.date,
    template: chart.template,
    fields: buildFieldTexts((key) => chart.fields?.[key]),
    body: chart.body ?? '',
    photoHashes: chart.photoHashes ?? [],
  };
}

/**
 * Takes the template of `previousChart` and its text for each blank field. The date, the photos and
 * the pain level describe one visit, so they are not copied.
 */
export function fillFromPreviousChart(
  values: ChartFormValues,
  previousChart: Chart,
): ChartFormValues {
  const previousFields = { ...previousChart.fields, pain: undefined };
  return {
    ...values,
    template: previousChart.template,
    fields: buildFieldTexts((key) =>
      values.fields[key].trim() ? values.fields[key] : previousFields[key],
    ),
    body: values.body.trim() ? values.body : previousChart.body,
  };
}
