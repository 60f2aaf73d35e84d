import { z } from 'zod';

import { CHART_TEMPLATES, type ChartTemplate } from './chart';
import { CUSTOM_ITEM_TYPES, MAX_CUSTOM_ITEM_LABEL_LENGTH, type CustomItemType } from './customItem';
import { isSameLabel } from './label';
import { productFormSchema } from './product';
import { createRequiredTextSchema, encodeValidationMessage } from './validation';

export const BUSINESS_TYPES = ['beauty', 'chiropractic', 'lessons', 'other'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

interface StarterSet {
  chartTemplate: ChartTemplate;
  services: { key: string; price: number; durationMin: number }[];
  customItems: { key: string; type: CustomItemType; choiceKeys: string[] }[];
}

const REFERRAL_ITEM = {
  key: 'referral',
  type: 'choice',
  choiceKeys: ['wordOfMouth', 'socialMedia', 'webSearch', 'passingBy'],
} as const satisfies StarterSet['customItems'][number];

/** Each key names a text in the `setup` translations. */
export const STARTER_SETS = {
  beauty: {
    chartTemplate: 'beauty',
    services: [
      { key: 'cut', price: 4500, durationMin: 60 },
      { key: 'color', price: 7000, durationMin: 90 },
      { key: 'perm', price: 9000, durationMin: 120 },
      { key: 'hairTreatment', price: 3000, durationMin: 30 },
    ],
    customItems: [
      { key: 'hairType', type: 'choice', choiceKeys: ['straight', 'wavy', 'curly'] },
      { key: 'allergies', type: 'text', choiceKeys: [] },
      REFERRAL_ITEM,
    ],
  },
  chiropractic: {
    chartTemplate: 'chiro',
    services: [
      { key: 'firstConsultation', price: 7000, durationMin: 75 },
      { key: 'shortTreatment', price: 3500, durationMin: 30 },
      { key: 'fullTreatment', price: 6000, durationMin: 60 },
      { key: 'pelvicAdjustment', price: 4500, durationMin: 45 },
    ],
    customItems: [
      { key: 'medicalHistory', type: 'text', choiceKeys: [] },
      { key: 'occupation', type: 'text', choiceKeys: [] },
      { key: 'consent', type: 'yesno', choiceKeys: [] },
    ],
  },
  lessons: {
    chartTemplate: 'education',
    services: [
      { key: 'trialLesson', price: 1000, durationMin: 30 },
      { key: 'shortLesson', price: 2500, durationMin: 30 },
      { key: 'fullLesson', price: 4500, durationMin: 60 },
    ],
    customItems: [
      { key: 'level', type: 'choice', choiceKeys: ['beginner', 'intermediate', 'advanced'] },
      { key: 'guardian', type: 'text', choiceKeys: [] },
      { key: 'enrollment', type: 'date', choiceKeys: [] },
    ],
  },
  other: {
    chartTemplate: 'free',
    services: [
      { key: 'consultation', price: 3000, durationMin: 30 },
      { key: 'session', price: 6000, durationMin: 60 },
    ],
    customItems: [REFERRAL_ITEM],
  },
} as const satisfies Record<BusinessType, StarterSet>;

const starterItemSchema = z.object({
  label: createRequiredTextSchema(MAX_CUSTOM_ITEM_LABEL_LENGTH),
  type: z.enum(CUSTOM_ITEM_TYPES),
  choices: z.array(z.string()),
});

export const setupFormSchema = z.object({
  services: z.array(productFormSchema),
  customItems: z.array(starterItemSchema).superRefine((items, context) => {
    items.forEach(({ label }, index) => {
      if (items.slice(0, index).some((item) => isSameLabel(item.label, label))) {
        const message = encodeValidationMessage('customItem.errors.duplicateLabel');
        context.addIssue({ code: 'custom', path: [index, 'label'], message });
      }
    });
  }),
  chartTemplate: z.enum(CHART_TEMPLATES),
});

export type SetupFormValues = z.input<typeof setupFormSchema>;
export type SetupInput = z.output<typeof setupFormSchema>;
