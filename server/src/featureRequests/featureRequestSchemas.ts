import { z } from 'zod';

import { describeJsonBody, describePublicRoute } from '../http/routeDescription.js';

// PostgreSQL's text type cannot hold U+0000.
const textSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), 'Must not contain U+0000');

export const featureRequestSchema = z
  .object({ message: textSchema.min(1).max(2000), contact: textSchema.max(254).optional() })
  .meta({ id: 'FeatureRequest' });

export type FeatureRequest = z.infer<typeof featureRequestSchema>;

export const featureRequestRoutes = [
  describePublicRoute(
    {
      method: 'post',
      path: '/feature-requests',
      operationId: 'sendFeatureRequest',
      summary: 'Store a feature request, and mail it to the operator if one is configured',
      request: { body: describeJsonBody(featureRequestSchema) },
      responses: { 204: { description: 'Stored.' } },
    },
    ['rate_limited'],
  ),
];
