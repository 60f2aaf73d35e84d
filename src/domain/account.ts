import { z } from 'zod';

import { encodeValidationMessage } from './validation';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
const error = encodeValidationMessage('validation.email');

export const signInFormSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .pipe(z.email({ error }).max(MAX_EMAIL_LENGTH, { error })),
});
