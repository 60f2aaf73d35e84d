import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { MINUTES_PER_DAY } from '@/domain/time';
import { localDateSchema } from '@/domain/validation';

// A link can carry any text, so an invalid parameter reads as absent.
export const textParam = z.string().optional().catch(undefined);
export const dateParam = localDateSchema.optional().catch(undefined);
export const minuteParam = z.coerce
  .number()
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - 1)
  .optional()
  .catch(undefined);

export function useRouteParams<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape).parse(useLocalSearchParams());
}
