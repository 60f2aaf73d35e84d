import { z } from 'zod';

import { CHART_TEMPLATES } from './chart';

export const LANGUAGES = ['ja', 'en'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The owner's choices, which a backup includes. A missing property takes its default. */
export const preferencesSchema = z.object({
  rokuyoOn: z.boolean().default(true),
  language: z.enum(LANGUAGE_PREFERENCES).default('system'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  customerSort: z.enum(['reading', 'lastVisit']).default('reading'),
  chartTemplate: z.enum(CHART_TEMPLATES).default('free'),
  shop: z
    .object({ name: z.string(), address: z.string(), phone: z.string() })
    .default({ name: '', address: '', phone: '' }),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
