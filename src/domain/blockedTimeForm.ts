import { z } from 'zod';

import { repeatingSlotSchema } from './timeSlot';
import { createRequiredTextSchema } from './validation';

const MAX_TITLE_LENGTH = 40;

export const blockedTimeFormSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  slot: repeatingSlotSchema,
});

export type BlockedTimeFormValues = z.input<typeof blockedTimeFormSchema>;
