import type { LocalDate } from './date';

export const CHART_TEMPLATES = ['beauty', 'chiro', 'education', 'free'] as const;
export type ChartTemplate = (typeof CHART_TEMPLATES)[number];

/** The keys of `Chart.fields` for each template, in display order. */
const CHART_TEMPLATE_FIELDS = {
  beauty: ['menu', 'formula', 'condition', 'nextSuggestion'],
  chiro: ['complaint', 'area', 'pain', 'findings', 'treatment', 'homeCare'],
  education: ['topic', 'progress', 'homework', 'nextGoal'],
  free: [],
} as const satisfies Record<ChartTemplate, readonly string[]>;

export type ChartFieldKey = (typeof CHART_TEMPLATE_FIELDS)[ChartTemplate][number];
export type ChartFields = Partial<Record<ChartFieldKey, string>>;

export const CHART_FIELD_KEYS: ChartFieldKey[] = Object.values(CHART_TEMPLATE_FIELDS).flat();

export const MAX_CHART_PHOTO_COUNT = 6;
export const MAX_PAIN_LEVEL = 10;

export interface Chart {
  id: string;
  customerId: string;
  date: LocalDate;
  template: ChartTemplate;
  fields: ChartFields;
  body: string;
  photoHashes: string[];
  updatedAt: string;
}

export type ChartInput = Omit<Chart, 'updatedAt'>;

/** Returns the template's own keys, then the keys of other templates that have text in `fields`. */
export function listChartFieldKeys(template: ChartTemplate, fields: ChartFields) {
  const templateKeys: readonly ChartFieldKey[] = CHART_TEMPLATE_FIELDS[template];
  const otherKeys = CHART_FIELD_KEYS.filter(
    (key) => !templateKeys.includes(key) && Boolean(fields[key]?.trim()),
  );
  return { templateKeys, otherKeys };
}
