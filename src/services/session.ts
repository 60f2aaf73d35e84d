import { z } from 'zod';

import type { Adapters } from '@/adapters/adapters';

import { defineStoredValue } from './storedValue';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });

type Session = z.infer<typeof sessionSchema>;

/** The creation time of the account's latest snapshot as last seen, for use offline. */
export const storedLastBackupAt = defineStoredValue('lastBackupAt', z.string().nullable(), null);

export async function readSession({ secureStorage }: Adapters): Promise<Session | null> {
  const json = await secureStorage.getItem('session');
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function writeSession({ secureStorage }: Adapters, session: Session): Promise<void> {
  return secureStorage.setItem('session', JSON.stringify(session));
}

export function removeSession({ secureStorage }: Adapters): Promise<void> {
  return secureStorage.removeItem('session');
}
