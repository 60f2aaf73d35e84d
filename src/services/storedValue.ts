import type { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/keyValueStorage';

/** Defines a small JSON value in key-value storage, which reads as `defaultValue` until written. */
export function defineStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
) {
  return {
    async read(storage: KeyValueStorage): Promise<Value> {
      const json = await storage.getItem(key);
      return json === null ? defaultValue : schema.parse(JSON.parse(json));
    },
    write: (storage: KeyValueStorage, value: Value) => storage.setItem(key, JSON.stringify(value)),
    remove: (storage: KeyValueStorage) => storage.removeItem(key),
  };
}
