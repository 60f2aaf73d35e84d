import { describe, expect, it } from 'vitest';

import { parseConfig } from './config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://user:secret@db.example/najimi',
  SMTP_URL: 'smtps://user:secret@mail.example',
  MAIL_FROM: 'no-reply@example.com',
};

describe('parseConfig', () => {
  it('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/);
  });

  it('allows 20 GB a user by default', () => {
    expect(parseConfig(REQUIRED_SETTINGS).MAX_USER_BYTES).toBe(20 * 1024 ** 3);
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' }).PORT).toBe(3000);
  });

  it.each([
    ['DATABASE_URL', 'mysql://db.example/najimi'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Najimi'],
    ['OPERATOR_EMAIL', 'operator'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', 'https://app.example/'],
    ['MAX_BLOB_BYTES', '4MB'],
    ['RETAINED_SNAPSHOT_COUNT', '0'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
  });

  it('keeps the value of an invalid variable out of the error', () => {
    const settings = { ...REQUIRED_SETTINGS, SMTP_URL: 'http://user:secret@mail.example' };

    expect(() => parseConfig(settings)).toThrow(
      new Error('Invalid configuration. SMTP_URL: Expected an smtp:// or smtps:// URL'),
    );
  });
});
