import { createTransport } from 'nodemailer';

import type { Config } from './config.js';

// The app abandons a request after 15 s, so a stalled SMTP server has to fail sooner.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(config: Config) {
  return createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM },
  );
}

export type Mailer = ReturnType<typeof createMailer>;
