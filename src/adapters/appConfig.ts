import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ schemaVersion: z.int(), apiUrl: z.string().optional() }),
});

/** Returns the values that app.config.js embedded at build time. */
export function getAppConfig() {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
