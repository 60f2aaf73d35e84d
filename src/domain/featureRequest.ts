import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from './validation';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_CONTACT_LENGTH = 254;

export const featureRequestDraftSchema = z.object({ message: z.string(), contact: z.string() });

export type FeatureRequestDraft = z.infer<typeof featureRequestDraftSchema>;

export const featureRequestFormSchema = z.object({
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  contact: createTextSchema(MAX_CONTACT_LENGTH).transform((contact) => contact || undefined),
});

export type FeatureRequest = z.infer<typeof featureRequestFormSchema>;
